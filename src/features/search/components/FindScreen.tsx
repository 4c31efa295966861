import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTabBarInset } from '@/components/navigation';
import { LargeTitleHeader, Screen, ScreenHeader } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useProject } from '@/features/project';
import { getLoadedData } from '@/lib/queries';

import { ProfileSearch } from './ProfileSearch';

export function FindScreen(): ReactElement {
  const { t } = useTranslation('search');
  const paddingBottom = useTabBarInset();
  return (
    <Screen>
      <LargeTitleHeader title={t('title')} />
      <ProfileSearch paddingBottom={paddingBottom} />
    </Screen>
  );
}

/** The same search, opened from a project's Invite menu. */
export function FindForProjectScreen(): ReactElement {
  const { t } = useTranslation('search');
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const project = getLoadedData(useProject(projectId)) ?? undefined;
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <ScreenHeader
        title={t('title')}
        subtitle={project && t('forProject', { title: project.title })}
      />
      <ProfileSearch project={project} paddingBottom={insets.bottom + SPACING.lg} />
    </Screen>
  );
}
