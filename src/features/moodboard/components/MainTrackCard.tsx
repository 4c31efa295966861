import { type MediaAsset, type Project } from '@couplet/domain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Mic from 'lucide-react-native/icons/mic';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, IconButton, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { MediaStatusLine, TrackPlayer, type MediaPicker } from '@/features/media';
import { getWriter, ProjectCover } from '@/features/project';
import { useSession } from '@/lib/session';

import type { OpenDialog } from './boardDialogs';

interface MainTrackCardProps {
  project: Project;
  track: MediaAsset;
  onOpenDialog: OpenDialog;
}

export function MainTrackCard({
  project,
  track,
  onOpenDialog,
}: MainTrackCardProps): ReactElement {
  const { t } = useTranslation('moodboard');
  const isOwnTrack = useSession().uid === track.ownerId;
  const ownerName = getWriter(project, track.ownerId).firstName;
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <ProjectCover projectId={project.id} size={44} />
        <View style={styles.titles}>
          <Text variant="label" numberOfLines={2}>
            {track.name}
          </Text>
          <Text variant="small" tone="secondary" numberOfLines={2}>
            {t(`mainTrack.credit.${track.origin}`, {
              name: isOwnTrack ? t('mainTrack.you') : ownerName,
            })}
          </Text>
        </View>
        <IconButton
          variant="ghost"
          icon={Ellipsis}
          label={t('mainTrack.options')}
          style={styles.menuButton}
          onPress={() => onOpenDialog({ kind: 'mainTrackMenu', track })}
        />
      </View>
      <TrackPlayer asset={track} />
      <MediaStatusLine asset={track} ownerName={ownerName} />
    </Card>
  );
}

interface EmptyMainTrackCardProps {
  picker: MediaPicker;
  onOpenDialog: OpenDialog;
}

export function EmptyMainTrackCard({
  picker,
  onOpenDialog,
}: EmptyMainTrackCardProps): ReactElement {
  const { t } = useTranslation('moodboard');
  return (
    <Card style={styles.card}>
      <View style={styles.introduction}>
        <Text role="heading" variant="subheading">
          {t('mainTrack.emptyTitle')}
        </Text>
        <Text tone="secondary">{t('mainTrack.emptyMessage')}</Text>
      </View>
      <View style={styles.buttons}>
        <Button
          size="small"
          icon={Upload}
          label={t('mainTrack.pick')}
          isLoading={picker.isImporting}
          style={styles.button}
          onPress={picker.openPicker}
        />
        <Button
          size="small"
          variant="secondary"
          icon={Mic}
          label={t('mainTrack.record')}
          style={styles.button}
          onPress={() => onOpenDialog({ kind: 'record', role: 'mainTrack' })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
  menuButton: { marginHorizontal: -SPACING.sm },
  introduction: { gap: SPACING.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  button: { flexGrow: 1 },
});
