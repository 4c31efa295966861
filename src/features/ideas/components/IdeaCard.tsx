import { listIdeaLines, truncateText } from '@couplet/domain';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Card, Text, Touchable } from '@/components/ui';
import { COLORS, SPACING } from '@/constants/theme';
import { ClipPlayer, MediaStatusLine } from '@/features/media';
import { getProfileColor } from '@/features/project';

import type { IdeaEntry } from '../hooks/useIdeas';
import { openIdea } from '../services/ideaActions';
import { formatIdeaSummary } from '../services/ideaLabels';

export const IDEA_CARD_MIN_HEIGHT = 116;
const PLAYER_HEIGHT = 32;
/** More than a card can show, so that a long idea costs no more to lay out than a short one. */
const EXCERPT_LENGTH = 200;

interface StatusIconProps {
  icon: LucideIcon;
  label: string;
  color: string;
}

function StatusIcon({ icon: Icon, label, color }: StatusIconProps): ReactElement {
  return (
    <View role="img" aria-label={label}>
      <Icon size={14} color={color} />
    </View>
  );
}

interface IdeaCardProps {
  entry: IdeaEntry;
  now: number;
  /** Reduces the upload's status to an icon, so that the card keeps its height. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IdeaCard({
  entry: { idea, asset },
  now,
  isCompact = false,
  style,
}: IdeaCardProps): ReactElement {
  const { t } = useTranslation('ideas');
  const hasTitle = idea.title !== '';
  const textLineCount = (isCompact ? 3 : 5) - (hasTitle ? 1 : 0);
  return (
    <Card style={[styles.card, style]}>
      <Touchable style={styles.target} onPress={() => openIdea(idea.id)}>
        {idea.kind === 'text' ? (
          <Text variant="control" weight="regular" numberOfLines={textLineCount}>
            {listIdeaLines(truncateText(idea.text, EXCERPT_LENGTH)).join('\n')}
          </Text>
        ) : (
          <View style={styles.playerSpace} />
        )}
        <View>
          {hasTitle && (
            <Text variant="small" weight="semibold" numberOfLines={isCompact ? 1 : 2}>
              {idea.title}
            </Text>
          )}
          <View style={styles.summaryLine}>
            <Text
              variant="small"
              tone="secondary"
              isTabular
              numberOfLines={1}
              style={styles.summary}
            >
              {formatIdeaSummary(idea, now)}
            </Text>
            {isCompact && asset?.uploadState === 'local' && (
              <StatusIcon
                icon={CloudOff}
                label={t('notUploaded')}
                color={COLORS.textSecondary}
              />
            )}
            {idea.convertedProjectId !== null && (
              <StatusIcon
                icon={CircleCheck}
                label={t('converted')}
                color={COLORS.accent}
              />
            )}
          </View>
        </View>
      </Touchable>
      {asset && (
        <View style={styles.player}>
          <ClipPlayer
            asset={asset}
            name={idea.title}
            color={getProfileColor(asset.ownerId)}
          />
        </View>
      )}
      {asset && !isCompact && <MediaStatusLine asset={asset} style={styles.status} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  target: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACING.sm,
    minHeight: IDEA_CARD_MIN_HEIGHT,
    padding: SPACING.md,
  },
  playerSpace: { height: PLAYER_HEIGHT },
  // The play button lies over the card's own button, because buttons cannot nest.
  player: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    padding: SPACING.md,
    pointerEvents: 'box-none',
  },
  summaryLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  summary: { flex: 1 },
  status: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
