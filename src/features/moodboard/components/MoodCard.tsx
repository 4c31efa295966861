import { getLinkHost, type MediaAsset, type Project } from '@couplet/domain';
import { clamp } from 'es-toolkit';
import { Image } from 'expo-image';
import { openURL } from 'expo-linking';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ImageIcon from 'lucide-react-native/icons/image';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Card, showToast, Text, Touchable } from '@/components/ui';
import { COLORS, RADII, SIZES, SPACING } from '@/constants/theme';
import { ClipPlayer, MediaStatusLine, useImageUri } from '@/features/media';
import { getWriter } from '@/features/project';
import { formatDuration } from '@/lib/media';

import type { BoardEntry } from '../hooks/useMoodBoard';
import { getEntryTitle } from '../services/entryTitle';
import type { OpenDialog } from './boardDialogs';

/** Extreme images are cropped on the board. The viewer shows them whole. */
const MIN_ASPECT_RATIO = 0.7;
const MAX_ASPECT_RATIO = 1.4;

interface MoodCardProps {
  project: Project;
  entry: BoardEntry;
  onOpenDialog: OpenDialog;
}

function CardFooter({ project, entry, onOpenDialog }: MoodCardProps): ReactElement {
  const { t } = useTranslation('moodboard');
  const { initials, color, displayName } = getWriter(project, entry.item.addedBy);
  const isOverImage = entry.item.kind === 'image';
  return (
    <View style={[styles.footer, isOverImage && styles.footerOverImage]}>
      <Avatar
        size="xs"
        initials={initials}
        color={color}
        label={t('item.addedBy', { name: displayName })}
      />
      <Touchable
        label={t('item.options', { title: getEntryTitle(entry) })}
        style={styles.menuButton}
        onPress={() => onOpenDialog({ kind: 'itemMenu', entry })}
      >
        <View style={isOverImage && styles.menuScrim}>
          <Ellipsis
            size={SIZES.iconSmall}
            color={isOverImage ? COLORS.text : COLORS.textSecondary}
          />
        </View>
      </Touchable>
    </View>
  );
}

function ImageCard({
  asset,
  ...cardProps
}: MoodCardProps & { asset: MediaAsset }): ReactElement {
  const { t } = useTranslation('moodboard');
  const { project, entry, onOpenDialog } = cardProps;
  const uri = useImageUri(asset);
  const ownerName = getWriter(project, asset.ownerId).firstName;
  const aspectRatio = clamp(asset.aspectRatio ?? 1, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);
  return (
    <Card style={styles.card}>
      <View>
        {uri ? (
          <Touchable
            label={t('item.viewImage', { name: ownerName })}
            onPress={() => onOpenDialog({ kind: 'image', asset })}
            onLongPress={() => onOpenDialog({ kind: 'itemMenu', entry })}
          >
            <Image
              source={uri}
              recyclingKey={asset.id}
              contentFit="cover"
              style={{ aspectRatio }}
            />
          </Touchable>
        ) : (
          <View style={[styles.missingImage, { aspectRatio }]}>
            <ImageIcon size={28} strokeWidth={1.5} color={COLORS.textTertiary} />
          </View>
        )}
        <CardFooter {...cardProps} />
      </View>
      <MediaStatusLine asset={asset} ownerName={ownerName} style={styles.content} />
    </Card>
  );
}

function ClipContent({
  project,
  asset,
}: {
  project: Project;
  asset: MediaAsset;
}): ReactElement {
  return (
    <View style={[styles.content, styles.contentAboveFooter]}>
      <ClipPlayer asset={asset} color={getWriter(project, asset.ownerId).color} />
      <View style={styles.clipTitle}>
        <Text variant="small" weight="semibold" numberOfLines={2} style={styles.clipName}>
          {asset.name}
        </Text>
        <Text variant="small" tone="secondary" isTabular>
          {formatDuration(asset.durationSeconds ?? 0)}
        </Text>
      </View>
      <MediaStatusLine
        asset={asset}
        ownerName={getWriter(project, asset.ownerId).firstName}
      />
    </View>
  );
}

function LinkContent({
  url,
  entry,
  onOpenDialog,
}: MoodCardProps & { url: string }): ReactElement {
  const { t } = useTranslation('moodboard');
  const openLink = (): void => {
    openURL(url).catch(() => showToast({ message: t('link.notOpened'), tone: 'error' }));
  };
  return (
    <Touchable
      role="link"
      style={[styles.content, styles.contentAboveFooter]}
      onPress={openLink}
      onLongPress={() => onOpenDialog({ kind: 'itemMenu', entry })}
    >
      <Link size={SIZES.iconSmall} color={COLORS.textSecondary} />
      <View>
        <Text weight="semibold" numberOfLines={4}>
          {getEntryTitle(entry)}
        </Text>
        {Boolean(entry.item.text) && (
          <Text variant="small" tone="secondary" numberOfLines={2}>
            {getLinkHost(url)}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

export function MoodCard(props: MoodCardProps): ReactElement {
  const { item, asset } = props.entry;
  if (item.kind === 'image' && asset) {
    return <ImageCard {...props} asset={asset} />;
  }
  return (
    <Card style={styles.card}>
      {item.kind === 'audio' && asset && (
        <ClipContent project={props.project} asset={asset} />
      )}
      {item.kind === 'link' && item.url && <LinkContent {...props} url={item.url} />}
      {item.kind === 'note' && (
        <Text selectable style={[styles.content, styles.contentAboveFooter]}>
          {item.text}
        </Text>
      )}
      <CardFooter {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  content: { gap: SPACING.sm, padding: SPACING.md },
  contentAboveFooter: { paddingBottom: 0 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.md,
  },
  footerOverImage: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'box-none',
  },
  menuButton: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  menuScrim: {
    padding: SPACING.xs,
    borderRadius: RADII.full,
    backgroundColor: COLORS.scrim,
  },
  missingImage: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.sheet,
  },
  clipTitle: { flexDirection: 'row', gap: SPACING.sm },
  clipName: { flex: 1 },
});
