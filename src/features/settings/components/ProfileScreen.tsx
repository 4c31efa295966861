import Constants from 'expo-constants';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Eye from 'lucide-react-native/icons/eye';
import FileCheck from 'lucide-react-native/icons/file-check';
import IdCard from 'lucide-react-native/icons/id-card';
import Lock from 'lucide-react-native/icons/lock-keyhole';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useTabBarInset } from '@/components/navigation';
import { Button, LargeTitleHeader, ListRow, Screen, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useSignedInUser } from '@/features/auth';
import { useOwnProfile } from '@/features/profile';

import { ProfileSummary } from './ProfileSummary';
import { SettingsSection } from './SettingsSection';
import { SignOutSheet } from './SignOutSheet';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'notes', 'splits']);
  const profile = useOwnProfile();
  const user = useSignedInUser();
  const paddingBottom = useTabBarInset();
  const [isSignOutSheetOpen, setIsSignOutSheetOpen] = useState(false);

  return (
    <Screen>
      <LargeTitleHeader
        title={t('title')}
        actions={
          <Button
            label={t('editProfile')}
            variant="secondary"
            size="small"
            onPress={() => router.push('/settings/profile')}
          />
        }
      />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <ProfileSummary profile={profile} />

        <SettingsSection title={t('splits:credit.section')}>
          <ListRow
            icon={IdCard}
            title={t('splits:credit.title')}
            onPress={() => router.push('/settings/credit-details')}
          />
          <ListRow
            icon={FileCheck}
            title={t('splits:agreements.title')}
            onPress={() => router.push('/settings/agreements')}
          />
        </SettingsSection>

        <SettingsSection title={t('privacy')}>
          <ListRow
            icon={Eye}
            title={t('visibility')}
            value={t(profile.searchable ? 'visibilityOn' : 'visibilityOff')}
            onPress={() => router.push('/settings/profile')}
          />
          <ListRow
            icon={Lock}
            title={t('formerSongs.title', { ns: 'notes' })}
            onPress={() => router.push('/settings/notes')}
          />
          <ListRow
            icon={Ban}
            title={t('blockedPeople')}
            onPress={() => router.push('/blocked')}
          />
        </SettingsSection>

        <SettingsSection title={t('account')}>
          {user && (
            <ListRow
              icon={Mail}
              title={user.email}
              subtitle={t(`signedInWith.${user.provider}`)}
            />
          )}
          <ListRow
            icon={LogOut}
            title={t('signOut.action')}
            hasChevron={false}
            onPress={() => setIsSignOutSheetOpen(true)}
          />
          <ListRow
            icon={Trash}
            title={t('deleteAccount.title')}
            isDestructive
            onPress={() => router.push('/settings/delete-account')}
          />
        </SettingsSection>

        <Text variant="small" tone="tertiary" align="center">
          {t('version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
      </ScrollView>
      <SignOutSheet
        isOpen={isSignOutSheetOpen}
        onClose={() => setIsSignOutSheetOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm },
});
