import { getInitials, type Project } from '@couplet/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, Tag, Text, Touchable } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { InviteProfileButton } from '@/features/invitations';
import { getProfileColor } from '@/features/project';

import {
  formatRoleAndHandle,
  labelGenres,
  labelSkills,
  takeMatchingFirst,
} from '../services/profileLabels';
import type { ProfileTag, PublicProfile } from '../services/profileSearch';

const TAG_COUNT_PER_KIND = 2;

interface SearchResultRowProps {
  profile: PublicProfile;
  selectedTags: readonly ProfileTag[];
  /** The project that the search was opened from. */
  project: Project | undefined;
}

export function SearchResultRow({
  profile,
  selectedTags,
  project,
}: SearchResultRowProps): ReactElement {
  const { id, displayName, genres, skills } = profile;
  const tags = [labelGenres(genres), labelSkills(skills)].flatMap((kindTags) =>
    takeMatchingFirst(kindTags, selectedTags, TAG_COUNT_PER_KIND)
  );

  function openProfile(): void {
    router.push({
      pathname: '/writer/[profileId]',
      params: { profileId: id, ...(project && { projectId: project.id }) },
    });
  }

  return (
    <View style={styles.row}>
      <Touchable style={styles.profile} onPress={openProfile}>
        <Avatar
          initials={getInitials(displayName)}
          color={getProfileColor(id)}
          size="xl"
        />
        <View style={styles.text}>
          <Text variant="label" numberOfLines={1}>
            {displayName}
          </Text>
          <Text variant="small" tone="secondary" numberOfLines={1}>
            {formatRoleAndHandle(profile)}
          </Text>
          <View style={styles.tags}>
            {tags.map(({ tag, label }) => (
              <Tag
                key={tag}
                label={label}
                tone={selectedTags.includes(tag) ? 'primary' : 'secondary'}
              />
            ))}
          </View>
        </View>
      </Touchable>
      {project && (
        // The key keeps a pending request's state from following a recycled row.
        <View key={id} style={styles.action}>
          <InviteProfileButton project={project} recipient={profile} size="small" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
  profile: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
  action: { height: 76, justifyContent: 'center' },
});
