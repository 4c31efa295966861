import { getInitials, type Project } from '@couplet/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  Avatar,
  Card,
  ListGroup,
  ListRow,
  SectionHeader,
  Tag,
  Text,
} from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { getProfileColor, ProjectCover } from '@/features/project';

import {
  formatRoleAndHandle,
  labelGenres,
  labelSkills,
  type LabelledTag,
} from '../services/profileLabels';
import type { PublicProfile } from '../services/profileSearch';

interface ProfileDetailsProps {
  profile: PublicProfile;
  sharedProjects: Project[];
}

function TagCard({
  title,
  tags,
}: {
  title: string;
  tags: LabelledTag[];
}): ReactElement | null {
  if (tags.length === 0) {
    return null;
  }
  return (
    <Card style={styles.tagCard}>
      <Text role="heading" variant="overline" tone="secondary">
        {title}
      </Text>
      <View style={styles.tags}>
        {tags.map(({ tag, label }) => (
          <Tag key={tag} label={label} tone="primary" size="regular" />
        ))}
      </View>
    </Card>
  );
}

export function ProfileDetails({
  profile,
  sharedProjects,
}: ProfileDetailsProps): ReactElement {
  const { t } = useTranslation('search');
  const { id, displayName, bio, genres, skills } = profile;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.identity}>
        <Avatar
          initials={getInitials(displayName)}
          color={getProfileColor(id)}
          size="xxl"
        />
        <Text role="heading" variant="heading" align="center" style={styles.paragraph}>
          {displayName}
        </Text>
        <Text tone="secondary" align="center">
          {formatRoleAndHandle(profile)}
        </Text>
        {bio !== '' && (
          <Text align="center" style={styles.paragraph}>
            {bio}
          </Text>
        )}
      </View>
      <TagCard title={t('profile.genres')} tags={labelGenres(genres)} />
      <TagCard title={t('profile.skills')} tags={labelSkills(skills)} />
      {sharedProjects.length > 0 && (
        <View>
          <SectionHeader title={t('profile.sharedSongs')} />
          <ListGroup>
            {sharedProjects.map((project) => (
              <ListRow
                key={project.id}
                title={project.title}
                leading={<ProjectCover projectId={project.id} size={40} />}
                onPress={() => router.push(`/project/${project.id}`)}
              />
            ))}
          </ListGroup>
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.lg,
  },
  identity: { alignItems: 'center', gap: 2, marginBottom: SPACING.md },
  paragraph: { marginTop: SPACING.md },
  tagCard: { gap: SPACING.md },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
