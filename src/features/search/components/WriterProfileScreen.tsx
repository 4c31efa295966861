import type { Project } from '@couplet/domain';
import { useLocalSearchParams } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Banner,
  EmptyState,
  LoadableView,
  Screen,
  ScreenFooter,
  ScreenHeader,
  Skeleton,
  SkeletonGroup,
} from '@/components/ui';
import { RADII, SPACING } from '@/constants/theme';
import {
  BlockMenu,
  InviteProfileButton,
  InviteToProjectButton,
  unblockProfile,
  useBlockedProfileIds,
} from '@/features/invitations';
import { useProjects } from '@/features/project';
import { getLoadedData } from '@/lib/queries';
import { useIsOnline, useSession } from '@/lib/session';

import { usePublicProfile } from '../hooks/usePublicProfile';
import type { PublicProfile } from '../services/profileSearch';
import { ProfileDetails } from './ProfileDetails';

interface ProfileActionsProps {
  profile: PublicProfile;
  /** The project that the search was opened from. */
  project: Project | undefined;
  isBlocked: boolean;
}

function ProfileActions({
  profile,
  project,
  isBlocked,
}: ProfileActionsProps): ReactElement {
  const { t } = useTranslation(['search', 'invitations', 'common']);
  const session = useSession();
  const isOnline = useIsOnline();

  if (isBlocked) {
    const action = {
      label: t('invitations:block.unblock'),
      onPress: () => unblockProfile(session, profile.id),
    };
    return <Banner icon={Ban} message={t('profile.blocked')} action={action} />;
  }
  return (
    <>
      {!isOnline && <Banner icon={CloudOff} message={t('common:needsConnection')} />}
      {project ? (
        <InviteProfileButton project={project} recipient={profile} size="regular" />
      ) : (
        <InviteToProjectButton recipient={profile} />
      )}
    </>
  );
}

function ProfileSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width={88} height={88} radius={RADII.full} />
      <Skeleton width={160} height={28} />
      <Skeleton width={220} height={18} />
      <Skeleton height={96} radius={RADII.card} />
    </SkeletonGroup>
  );
}

export function WriterProfileScreen(): ReactElement {
  const { t } = useTranslation('search');
  const { profileId, projectId } = useLocalSearchParams<{
    profileId: string;
    projectId?: string;
  }>();
  const publicProfile = usePublicProfile(profileId);
  const projects = getLoadedData(useProjects()) ?? [];
  const isBlocked = getLoadedData(useBlockedProfileIds())?.has(profileId) ?? false;
  const isOwnProfile = useSession().uid === profileId;
  const blockTarget = isBlocked || isOwnProfile ? null : getLoadedData(publicProfile);

  function renderProfile(profile: PublicProfile | null): ReactElement {
    if (!profile) {
      return (
        <EmptyState
          icon={EyeOff}
          title={t('profile.hiddenTitle')}
          message={t('profile.hiddenMessage')}
        />
      );
    }
    const sharedProjects = projects.filter(
      ({ memberIds, deletedAt }) => deletedAt === null && memberIds.includes(profileId)
    );
    const project = projects.find(({ id }) => id === projectId);
    return (
      <>
        <ProfileDetails profile={profile} sharedProjects={sharedProjects} />
        {!isOwnProfile && (
          <ScreenFooter>
            <ProfileActions profile={profile} project={project} isBlocked={isBlocked} />
          </ScreenFooter>
        )}
      </>
    );
  }

  return (
    <Screen hasBottomInset>
      <ScreenHeader
        actions={
          blockTarget && (
            <BlockMenu
              target={blockTarget}
              label={t('profile.options')}
              variant="secondary"
            />
          )
        }
      />
      <LoadableView loadable={publicProfile} skeleton={<ProfileSkeleton />}>
        {renderProfile}
      </LoadableView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center', gap: SPACING.md, paddingHorizontal: SPACING.gutter },
});
