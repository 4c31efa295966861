import type { Project } from '@couplet/domain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, ListRow, SectionHeader } from '@/components/ui';
import { COLORS, SIZES, SPACING } from '@/constants/theme';
import { InviteCowriterButton, PendingInvitationList } from '@/features/invitations';
import { getWriter, WriterAvatar } from '@/features/project';
import { useSession } from '@/lib/session';

import { MemberSheets, type MemberSheet } from './MemberSheets';

export function WritersCard({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation(['members', 'music']);
  const { uid } = useSession();
  const [sheet, setSheet] = useState<MemberSheet | null>(null);
  const isOwner = project.ownerId === uid;
  const isShared = project.memberIds.length > 1;

  function renderMember(memberId: string): ReactElement {
    const writer = getWriter(project, memberId);
    const role = t(
      `music:memberRoles.${memberId === project.ownerId ? 'owner' : 'cowriter'}`
    );
    const name =
      memberId === uid ? t('ownName', { name: writer.displayName }) : writer.displayName;
    const hasMenu = isShared && (isOwner || memberId === uid);
    return (
      <ListRow
        key={memberId}
        title={name}
        value={role}
        label={t('rowLabel', { name, role })}
        leading={<WriterAvatar writer={writer} size="md" />}
        hasChevron={false}
        trailing={
          isShared && (
            <View style={styles.menuIcon}>
              {hasMenu && <Ellipsis size={SIZES.icon} color={COLORS.textSecondary} />}
            </View>
          )
        }
        style={styles.row}
        onPress={hasMenu ? () => setSheet({ kind: 'menu', memberId }) : undefined}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <SectionHeader
        title={t('title')}
        action={isOwner && <InviteCowriterButton project={project} />}
      />
      {project.memberIds.map(renderMember)}
      {isOwner && <PendingInvitationList projectId={project.id} />}
      <MemberSheets project={project} sheet={sheet} onSheetChange={setSheet} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.sm },
  row: { minHeight: SIZES.touchTarget, paddingVertical: SPACING.xs },
  menuIcon: { width: SIZES.icon },
});
