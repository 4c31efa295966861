import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, showToast, Text } from '@/components/ui';
import { useIsOnline, useSession } from '@/lib/session';

import { restoreVersion } from '../services/versions';

interface RestoreVersionButtonProps {
  projectId: string;
  versionId: string;
}

export function RestoreVersionButton({
  projectId,
  versionId,
}: RestoreVersionButtonProps): ReactElement {
  const { t } = useTranslation('versions');
  const session = useSession();
  const isOnline = useIsOnline();
  // One id for each opening of the sheet, so that a retry restores only once.
  const [backupVersionId, setBackupVersionId] = useState<string | null>(null);

  const showRestoredSong = (): void => {
    router.dismissTo(`/project/${projectId}?tab=composition`);
    showToast({ message: t('restore.restored'), tone: 'success' });
  };

  return (
    <>
      {!isOnline && (
        <Text variant="small" tone="secondary" align="center">
          {t('restore.needsConnection')}
        </Text>
      )}
      <Button
        label={t('restore.action')}
        isDisabled={!isOnline}
        onPress={() => setBackupVersionId(randomUUID())}
      />
      <ConfirmSheet
        isOpen={backupVersionId !== null}
        onClose={() => setBackupVersionId(null)}
        title={t('restore.title')}
        message={t('restore.message')}
        confirmLabel={t('restore.confirm')}
        onConfirm={() =>
          backupVersionId &&
          restoreVersion(session, { projectId, versionId, backupVersionId })
        }
        onCompleted={showRestoredSong}
      />
    </>
  );
}
