import { LIMITS } from '@couplet/domain';
import { randomUUID } from 'expo-crypto';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, PromptSheet, showToast } from '@/components/ui';
import { useIsOnline, useSession } from '@/lib/session';

import { saveVersion } from '../services/versions';

interface SaveVersionButtonProps {
  projectId: string;
  isIconOnly: boolean;
}

export function SaveVersionButton({
  projectId,
  isIconOnly,
}: SaveVersionButtonProps): ReactElement {
  const { t } = useTranslation(['versions', 'common']);
  const session = useSession();
  const isOnline = useIsOnline();
  // One id for each opening of the sheet, so that a retry saves no second copy.
  const [versionId, setVersionId] = useState<string | null>(null);

  const openSheet = (): void => {
    if (isOnline) {
      setVersionId(randomUUID());
    } else {
      showToast({ message: t('save.needsConnection') });
    }
  };

  return (
    <>
      {isIconOnly ? (
        <IconButton
          icon={BookmarkPlus}
          label={t('save.action')}
          size={36}
          onPress={openSheet}
        />
      ) : (
        <Button
          label={t('save.action')}
          icon={BookmarkPlus}
          variant="secondary"
          size="small"
          onPress={openSheet}
        />
      )}
      <PromptSheet
        isOpen={versionId !== null}
        onClose={() => setVersionId(null)}
        title={t('save.title')}
        subtitle={t('save.subtitle')}
        label={t('save.nameLabel')}
        inputProps={{ placeholder: t('save.placeholder') }}
        submitLabel={t('common:actions.save')}
        characterLimit={LIMITS.titleLength}
        onSubmit={(name) =>
          versionId && saveVersion(session, { projectId, versionId, name })
        }
        onCompleted={() => showToast({ message: t('save.saved'), tone: 'success' })}
      />
    </>
  );
}
