import Copy from 'lucide-react-native/icons/copy';
import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, StyleSheet } from 'react-native';

import {
  Button,
  Card,
  copyText,
  ErrorText,
  Sheet,
  showToast,
  Skeleton,
  Text,
  type SheetControlProps,
} from '@/components/ui';
import { RADII, SPACING } from '@/constants/theme';
import { formatDate, getErrorMessage } from '@/lib/i18n';

import type { ShareableInvite } from '../services/inviteLinks';

interface InviteLinkSheetProps extends SheetControlProps {
  projectTitle: string;
  /** `undefined` while the link is being created. */
  invite: ShareableInvite | undefined;
  error: Error | null;
  onRetry: () => void;
}

interface InviteDetailsProps {
  projectTitle: string;
  invite: ShareableInvite;
}

function InviteDetails({ projectTitle, invite }: InviteDetailsProps): ReactElement {
  const { t } = useTranslation('invitations');
  const { url, formattedCode, expiresAt } = invite;

  function shareInvite(): void {
    const message = t('link.message', { title: projectTitle, url, code: formattedCode });
    Share.share({ message }).catch(() =>
      showToast({ message: t('link.shareFailed'), tone: 'error' })
    );
  }

  return (
    <>
      <Card style={styles.codeCard}>
        <Text variant="overline" tone="secondary">
          {t('link.code')}
        </Text>
        <Text variant="subheading" align="center" isTabular selectable>
          {formattedCode}
        </Text>
      </Card>
      <Text variant="small" tone="secondary">
        {t('link.terms', { date: formatDate(expiresAt) })}
      </Text>
      <Button label={t('link.share')} icon={ShareIcon} onPress={shareInvite} />
      <Button
        label={t('link.copy')}
        icon={Copy}
        variant="secondary"
        onPress={() => void copyText(url, t('link.copied'))}
      />
    </>
  );
}

export function InviteLinkSheet({
  projectTitle,
  invite,
  error,
  onRetry,
  ...sheetProps
}: InviteLinkSheetProps): ReactElement {
  const { t } = useTranslation(['invitations', 'common']);

  function renderContent(): ReactElement {
    if (error) {
      return (
        <>
          <ErrorText message={getErrorMessage(error)} />
          <Button label={t('common:actions.retry')} onPress={onRetry} />
        </>
      );
    }
    if (invite) {
      return <InviteDetails projectTitle={projectTitle} invite={invite} />;
    }
    return (
      <>
        <Skeleton height={80} radius={RADII.card} />
        <Skeleton height={36} />
        <Skeleton height={50} radius={RADII.full} />
        <Skeleton height={50} radius={RADII.full} />
      </>
    );
  }

  return (
    <Sheet {...sheetProps} title={t('link.title')} subtitle={projectTitle}>
      {renderContent()}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  codeCard: { alignItems: 'center', gap: SPACING.xs },
});
