import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text, Touchable, useIsCompactWidth } from '@/components/ui';
import { SIZES, TYPOGRAPHY } from '@/constants/theme';
import { useIsOnline } from '@/lib/session';

import { usePendingChangeCount, useRejectedChanges } from '../hooks/useUnsyncedChanges';
import { UnsyncedChangesSheet } from './UnsyncedChangesSheet';

/** The subtitle of a project's header. */
export function SaveStatus({ projectId }: { projectId: string }): ReactElement {
  const { t } = useTranslation('sync');
  const isOnline = useIsOnline();
  const labelLength = useIsCompactWidth() ? 'short' : 'long';
  const pendingCount = usePendingChangeCount(projectId);
  const hasRejectedChanges = useRejectedChanges(projectId).length > 0;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function getStatusLabel(): string {
    if (pendingCount > 0) {
      return isOnline
        ? t('saving')
        : t(`${labelLength}.pendingCount`, { count: pendingCount });
    }
    return hasRejectedChanges ? t(`${labelLength}.needsReview`) : t('saved');
  }

  return (
    <>
      <Touchable style={styles.target} onPress={() => setIsSheetOpen(true)}>
        <Text variant="small" tone="secondary" numberOfLines={1}>
          {getStatusLabel()}
        </Text>
      </Touchable>
      <UnsyncedChangesSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

const TARGET_EXTENSION = SIZES.touchTarget - TYPOGRAPHY.small.lineHeight;

const styles = StyleSheet.create({
  // The touch target extends upwards over the title, without moving it.
  target: { marginTop: -TARGET_EXTENSION, paddingTop: TARGET_EXTENSION },
});
