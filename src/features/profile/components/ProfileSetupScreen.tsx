import { suggestHandle } from '@couplet/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LogoMark, Screen, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';

import { useProfileForm } from '../hooks/useProfileForm';
import { ProfileForm } from './ProfileForm';

interface ProfileSetupScreenProps {
  suggestedName: string;
  headerAction: ReactNode;
  footerAction: ReactNode;
}

export function ProfileSetupScreen({
  suggestedName,
  headerAction,
  footerAction,
}: ProfileSetupScreenProps): ReactElement {
  const { t } = useTranslation('profile');
  const form = useProfileForm({
    suggestsHandle: true,
    initialValues: {
      displayName: suggestedName,
      handle: suggestHandle(suggestedName),
      role: 'songwriter',
      genres: [],
      skills: [],
      bio: '',
      searchable: true,
    },
  });

  const header = (
    <View style={styles.header}>
      <View style={styles.topRow}>
        <LogoMark />
        {headerAction}
      </View>
      <Text role="heading" variant="title">
        {t('setup.title')}
      </Text>
      <Text tone="secondary">{t('setup.message')}</Text>
    </View>
  );

  return (
    <Screen>
      <ProfileForm form={form} header={header}>
        {footerAction}
      </ProfileForm>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  topRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
