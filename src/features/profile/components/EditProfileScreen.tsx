import { pick } from 'es-toolkit';
import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnsavedChangesGuard } from '@/components/navigation';
import { Screen, ScreenHeader, showToast } from '@/components/ui';

import { useOwnProfile } from '../hooks/useOwnProfile';
import { useProfileForm } from '../hooks/useProfileForm';
import { ProfileForm } from './ProfileForm';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const profile = useOwnProfile();
  const [isSaved, setIsSaved] = useState(false);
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

  // Leaves from an effect, because the guard must see `isSaved` first.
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
      <UnsavedChangesGuard
        hasUnsavedChanges={form.formik.dirty && !isSaved}
        onDiscard={() => form.formik.resetForm()}
      />
    </Screen>
  );
}
