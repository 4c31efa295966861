import { parseInviteCode, type InviteLinkPreview } from '@couplet/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import {
  Button,
  EmptyState,
  ErrorState,
  ErrorText,
  navigateBack,
  Screen,
  ScreenFooter,
  ScreenHeader,
  Skeleton,
  SkeletonGroup,
  Text,
} from '@/components/ui';
import { QUERY_KEYS } from '@/constants/queryKeys';
import { RADII, SPACING } from '@/constants/theme';
import { ProjectCover } from '@/features/project';
import { getRefusalReason } from '@/lib/firebase';
import { getErrorMessage } from '@/lib/i18n';
import { useSession } from '@/lib/session';

import { acceptInviteLink, fetchInviteLinkPreview } from '../services/inviteLinks';

const COVER_SIZE = 128;

function UnusableInvite({ message }: { message: string }): ReactElement {
  const { t } = useTranslation('invitations');
  return (
    <EmptyState icon={Unlink} title={t('join.unusable')} message={message}>
      <Button label={t('join.toCatalog')} onPress={() => router.dismissTo('/')} />
    </EmptyState>
  );
}

interface JoinPromptProps {
  code: string;
  preview: InviteLinkPreview;
}

function JoinPrompt({ code, preview }: JoinPromptProps): ReactElement {
  const { t } = useTranslation('invitations');
  const session = useSession();
  const { projectId, projectTitle, ownerName, memberCount, isMember } = preview;
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => acceptInviteLink(session, code),
  });
  const openProject = (): void => router.replace(`/project/${projectId}`);

  return (
    <>
      <ScrollView contentContainerStyle={styles.summary}>
        <ProjectCover projectId={projectId} size={COVER_SIZE} style={styles.cover} />
        <Text role="heading" variant="heading" align="center" numberOfLines={3}>
          {projectTitle}
        </Text>
        <Text tone="secondary" align="center">
          {isMember ? t('join.alreadyMember') : t('join.invitedBy', { name: ownerName })}
        </Text>
        <Text variant="small" tone="tertiary">
          {t('join.writerCount', { count: memberCount })}
        </Text>
      </ScrollView>
      <ScreenFooter>
        <ErrorText message={error ? getErrorMessage(error) : undefined} />
        <Button
          label={isMember ? t('join.open') : t('join.accept')}
          isLoading={isPending}
          onPress={() => mutate(undefined, { onSuccess: openProject })}
        />
        <Button label={t('join.notNow')} variant="ghost" onPress={navigateBack} />
      </ScreenFooter>
    </>
  );
}

function InviteLinkContent({ code }: { code: string }): ReactElement {
  const session = useSession();
  const { data, error, refetch } = useQuery({
    queryKey: QUERY_KEYS.inviteLinkPreview(code),
    queryFn: () => fetchInviteLinkPreview(session, code),
    gcTime: 0,
  });

  if (data) {
    return <JoinPrompt code={code} preview={data} />;
  }
  if (error) {
    return getRefusalReason(error) ? (
      <UnusableInvite message={getErrorMessage(error)} />
    ) : (
      <ErrorState message={getErrorMessage(error)} onRetry={() => void refetch()} />
    );
  }
  return (
    <SkeletonGroup style={styles.summary}>
      <Skeleton width={COVER_SIZE} height={COVER_SIZE} radius={RADII.sheet} />
      <Skeleton width={180} height={28} />
      <Skeleton width={240} height={18} />
    </SkeletonGroup>
  );
}

export function InviteLinkScreen(): ReactElement {
  const { t } = useTranslation('invitations');
  const code = parseInviteCode(useLocalSearchParams<{ code: string }>().code);
  return (
    <Screen hasBottomInset>
      <ScreenHeader title={t('join.header')} backVariant="close" />
      {code ? (
        <InviteLinkContent code={code} />
      ) : (
        <UnusableInvite message={t('join.incomplete')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  cover: { marginBottom: SPACING.lg },
});
