import { pick } from 'es-toolkit';
import { router, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, Screen, ScreenHeader, showToast } from '@/components/ui';

import { useOwnProfile } from '../hooks/useOwnProfile';
import { useProfileForm } from '../hooks/useProfileForm';
import { ProfileForm } from './ProfileForm';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const profile = useOwnProfile();
  const [isSaved, setIsSaved] = useState(false);
  const [isDiscardSheetOpen, setIsDiscardSheetOpen] = useState(false);
  const [preventedAction, setPreventedAction] = useState<NavigationAction | null>(null);
  const form = useProfileForm({
    initialValues: pick(profile, [
      'displayName',
      'handle',
      'role',
      'genres',
      'skills',
      'bio',
      'searchable',
    ]),
    onSaved: () => setIsSaved(true),
  });

  usePreventRemove(form.formik.dirty && !isSaved, ({ data }) => {
    setPreventedAction(data.action);
    setIsDiscardSheetOpen(true);
  });

  // Leaves from an effect, because `usePreventRemove` must see `isSaved` first.
  useEffect(() => {
    if (isSaved) {
      showToast({ message: t('edit.saved'), tone: 'success' });
      router.dismissTo('/');
    }
  }, [isSaved, t]);

  return (
    <Screen>
      <ScreenHeader title={t('edit.title')} />
      <ProfileForm form={form} />
      <ConfirmSheet
        isOpen={isDiscardSheetOpen}
        title={t('edit.discardTitle')}
        message={t('edit.discardMessage')}
        confirmLabel={t('edit.discard')}
        cancelLabel={t('edit.keepEditing')}
        isDestructive
        onConfirm={() => form.formik.resetForm()}
        onClose={() => setIsDiscardSheetOpen(false)}
        onCompleted={() => preventedAction && navigation.dispatch(preventedAction)}
      />
    </Screen>
  );
}
