import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Touchable } from '@/components/ui';
import { SIZES, SPACING } from '@/constants/theme';
import { useIsOnline } from '@/lib/session';

import { useRegisterRefusalView } from '../hooks/useRefusalVisibility';
import { useRefusedChangeCount } from '../hooks/useUnsyncedChanges';
import { UnsyncedChangesSheet } from './UnsyncedChangesSheet';

/** Takes no space while the app is online and no write was refused. It has its own gutter. */
export function SyncBanner(): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const isOnline = useIsOnline();
  const refusedCount = useRefusedChangeCount();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useRegisterRefusalView();

  return (
    <>
      {!isOnline && (
        <Touchable
          label={t('common:offlineBanner')}
          style={styles.banner}
          onPress={() => setIsSheetOpen(true)}
        >
          <Banner icon={CloudOff} message={t('common:offlineBanner')} />
        </Touchable>
      )}
      {refusedCount > 0 && (
        <Banner
          tone="error"
          icon={TriangleAlert}
          message={t('refusedCount', { count: refusedCount })}
          action={{ label: t('view'), onPress: () => setIsSheetOpen(true) }}
          style={styles.banner}
        />
      )}
      <UnsyncedChangesSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    marginHorizontal: SPACING.gutter,
    marginBottom: SPACING.xs,
  },
});
