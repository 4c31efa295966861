import type { MediaAsset } from '@couplet/domain';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Button, ProgressBar, Text } from '@/components/ui';
import { SPACING, TONE_COLORS, type Tone } from '@/constants/theme';
import { useSession } from '@/lib/session';

import { useMediaStatus } from '../hooks/useMediaStatus';

const APPEARANCE_BY_STATE = {
  local: { icon: Smartphone, tone: 'secondary' },
  notUploaded: { icon: Clock, tone: 'secondary' },
  offline: { icon: CloudOff, tone: 'secondary' },
  unplayable: { icon: CircleAlert, tone: 'error' },
  uploadFailed: { icon: CircleAlert, tone: 'error' },
  downloadFailed: { icon: CircleAlert, tone: 'error' },
} satisfies Record<string, { icon: LucideIcon; tone: Tone }>;

interface MediaStatusLineProps {
  asset: MediaAsset;
  /** Names the co-writer whose phone still holds the file. */
  ownerName?: string;
  style?: StyleProp<ViewStyle>;
}

/** Shows a transfer's state, with Retry after a failure. Renders nothing once all is well. */
export function MediaStatusLine({
  asset,
  ownerName,
  style,
}: MediaStatusLineProps): ReactElement | null {
  const { t } = useTranslation(['media', 'common']);
  const isOwnAsset = useSession().uid === asset.ownerId;
  const status = useMediaStatus(asset);
  if (status.state === 'done') {
    return null;
  }
  if ('progress' in status) {
    const label = t(`status.${status.state}`, {
      percent: Math.round(status.progress * 100),
    });
    return (
      <View style={[styles.container, style]}>
        <Text variant="small" tone="secondary" isTabular>
          {label}
        </Text>
        <ProgressBar progress={status.progress} label={label} />
      </View>
    );
  }

  const { icon: Icon, tone } = APPEARANCE_BY_STATE[status.state];
  const isWithCowriter = status.state === 'notUploaded' && !isOwnAsset && ownerName;
  return (
    <View style={[styles.container, styles.wrappingRow, style]}>
      <View style={styles.message}>
        <Icon size={14} color={TONE_COLORS[tone]} style={styles.icon} />
        <Text variant="small" tone={tone} style={styles.text}>
          {isWithCowriter
            ? t('status.notUploadedBy', { name: ownerName })
            : t(`status.${status.state}`)}
        </Text>
      </View>
      {'retry' in status && (
        <Button
          size="small"
          variant="secondary"
          label={t('common:actions.retry')}
          onPress={status.retry}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, pointerEvents: 'box-none' },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  message: { flexDirection: 'row', flexShrink: 1, gap: 6, pointerEvents: 'none' },
  icon: { marginTop: 2, flexShrink: 0 },
  text: { flexShrink: 1 },
});
