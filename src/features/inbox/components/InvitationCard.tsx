import type { Invitation } from '@couplet/domain';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, showErrorToast, showToast, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { acceptInvitation, BlockMenu, declineInvitation } from '@/features/invitations';
import { ProjectCover } from '@/features/project';
import { playHaptic } from '@/lib/haptics';
import { formatRelativeTime } from '@/lib/i18n';
import { useIsOnline, useSession } from '@/lib/session';
import { useCurrentTime } from '@/lib/time';

export function InvitationCard({ invitation }: { invitation: Invitation }): ReactElement {
  const { t } = useTranslation('inbox');
  const session = useSession();
  const now = useCurrentTime();
  const isOnline = useIsOnline();
  const { projectId, projectTitle, fromId, fromName, createdAt } = invitation;

  const acceptance = useMutation({
    mutationFn: () => acceptInvitation(session, invitation),
    onSuccess: () => {
      playHaptic('success');
      router.push(`/project/${projectId}`);
    },
    onError: showErrorToast,
  });
  const decline = useMutation({
    mutationFn: () => declineInvitation(session, invitation),
    onSuccess: () =>
      showToast({ message: t('invitation.declined', { title: projectTitle }) }),
    onError: showErrorToast,
  });

  return (
    <Card role="group" aria-label={projectTitle} style={styles.card}>
      <View style={styles.summary}>
        <ProjectCover projectId={projectId} />
        <View style={styles.text}>
          <Text variant="label" numberOfLines={2}>
            {projectTitle}
          </Text>
          <Text variant="small" tone="secondary">
            {t('invitation.from', { name: fromName })} ·{' '}
            {formatRelativeTime(createdAt, now)}
          </Text>
        </View>
        <BlockMenu
          target={{ id: fromId, displayName: fromName }}
          label={t('invitation.options', { name: fromName })}
          variant="ghost"
        />
      </View>
      <View style={styles.actions}>
        <Button
          label={t('invitation.decline')}
          variant="secondary"
          size="small"
          isLoading={decline.isPending}
          isDisabled={!isOnline || acceptance.isPending}
          style={styles.action}
          onPress={() => decline.mutate()}
        />
        <Button
          label={t('invitation.accept')}
          size="small"
          isLoading={acceptance.isPending}
          isDisabled={!isOnline || decline.isPending}
          style={styles.action}
          onPress={() => acceptance.mutate()}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingBottom: SPACING.md },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginRight: -SPACING.sm,
  },
  text: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flex: 1 },
});
