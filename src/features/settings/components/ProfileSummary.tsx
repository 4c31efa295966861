import { getInitials, type Profile } from '@couplet/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Tag, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { getProfileColor } from '@/features/project';

export function ProfileSummary({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation(['settings', 'music']);
  const tagLabels = [
    ...profile.genres.map((genre) => t(`music:genres.${genre}`)),
    ...profile.skills.map((skill) => t(`music:skills.${skill}`)),
  ];
  return (
    <View style={styles.summary}>
      <Avatar
        size="xxl"
        initials={getInitials(profile.displayName)}
        color={getProfileColor(profile.id)}
      />
      <View style={styles.names}>
        <Text variant="heading" align="center">
          {profile.displayName}
        </Text>
        <Text tone="secondary" align="center">
          {t('roleAndHandle', {
            handle: profile.handle,
            role: t(`music:profileRoles.${profile.role}`),
          })}
        </Text>
      </View>
      {profile.bio !== '' && <Text align="center">{profile.bio}</Text>}
      {tagLabels.length > 0 && (
        <View style={styles.tags}>
          {tagLabels.map((label) => (
            <Tag key={label} label={label} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.md },
  names: { alignSelf: 'stretch', gap: 2 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 6 },
});
