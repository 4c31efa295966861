import {
  LIMITS,
  profileFieldsSchema,
  suggestHandle,
  type ProfileFields,
} from '@couplet/domain';
import { useFormik, type FormikProps } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getRefusalReason } from '@/lib/firebase';
import { validateForm } from '@/lib/forms';
import { getErrorMessage } from '@/lib/i18n';
import { useSession } from '@/lib/session';

import { saveOwnProfile } from '../services/ownProfile';

interface ProfileFormOptions {
  initialValues: ProfileFields;
  /** Makes the handle follow the name until the user edits the handle. */
  suggestsHandle?: boolean;
  onSaved?: () => void;
}

export interface ProfileFormState {
  formik: FormikProps<ProfileFields>;
  changeDisplayName: (displayName: string) => void;
  /** A failed save that no single field explains. */
  saveError: string | null;
}

export function useProfileForm({
  initialValues,
  suggestsHandle = false,
  onSaved,
}: ProfileFormOptions): ProfileFormState {
  const { t } = useTranslation('profile');
  const session = useSession();
  const [saveError, setSaveError] = useState<string | null>(null);
  const formik = useFormik<ProfileFields>({
    initialValues,
    // Validating on blur would erase the server's answer that the handle is taken.
    validateOnBlur: false,
    validate: (values) =>
      validateForm(profileFieldsSchema, values, {
        handle: t('invalidHandle', {
          min: LIMITS.handleMinLength,
          max: LIMITS.handleMaxLength,
        }),
      }),
    onSubmit: async (values, { setFieldError }) => {
      setSaveError(null);
      try {
        await saveOwnProfile(session, values);
        onSaved?.();
      } catch (error) {
        if (getRefusalReason(error) === 'handleTaken') {
          setFieldError('handle', getErrorMessage(error));
        } else {
          setSaveError(getErrorMessage(error));
        }
      }
    },
  });

  function changeDisplayName(displayName: string): void {
    void formik.setValues((values) => {
      const isHandleSuggested =
        suggestsHandle && values.handle === suggestHandle(values.displayName);
      const handle = isHandleSuggested ? suggestHandle(displayName) : values.handle;
      return { ...values, displayName, handle };
    });
  }

  return { formik, changeDisplayName, saveError };
}
