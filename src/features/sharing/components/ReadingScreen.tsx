import {
  isRightToLeft,
  listWrittenSections,
  type LyricSection,
  type Project,
} from '@couplet/domain';
import { FlashList } from '@shopify/flash-list';
import { useKeepAwake } from 'expo-keep-awake';
import AArrowDown from 'lucide-react-native/icons/a-arrow-down';
import AArrowUp from 'lucide-react-native/icons/a-arrow-up';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  EmptyState,
  IconButton,
  ListSkeleton,
  LoadableView,
  navigateBack,
  Screen,
  ScreenHeader,
  Text,
} from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useLyricSections } from '@/features/lyrics';
import { getSectionLabel, ProjectRoute } from '@/features/project';

import { useReadingFontSize } from '../hooks/useReadingFontSize';

const LINE_HEIGHT_RATIO = 1.2;
/** Sets lyric lines further apart than the wrapped parts of one line. */
const LINE_GAP_RATIO = 0.45;

interface LargeLyricsProps {
  lyrics: LyricSection[];
  fontSize: number;
}

function LargeLyrics({ lyrics, fontSize }: LargeLyricsProps): ReactElement {
  const { t } = useTranslation('sharing');
  const sections = listWrittenSections(lyrics);
  if (sections.length === 0) {
    return (
      <EmptyState
        icon={BookOpen}
        title={t('reading.emptyTitle')}
        message={t('reading.emptyMessage')}
      >
        <Button label={t('reading.emptyAction')} onPress={navigateBack} />
      </EmptyState>
    );
  }
  const lineStyle = { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO };
  return (
    <FlashList
      data={sections}
      keyExtractor={({ id }) => id}
      renderItem={({ item: section }) => (
        <View style={[styles.section, { gap: fontSize * LINE_GAP_RATIO }]}>
          <Text role="heading" variant="label" tone="secondary">
            {getSectionLabel(section)}
          </Text>
          {section.lines.map(({ id, text }) => (
            <Text
              key={id}
              weight="semibold"
              style={[lineStyle, isRightToLeft(text) && styles.rightToLeft]}
            >
              {text}
            </Text>
          ))}
        </View>
      )}
    />
  );
}

function ReadingView({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation('sharing');
  const lyrics = useLyricSections(project.id);
  const { fontSize, canDecrease, canIncrease, changeFontSize } = useReadingFontSize();
  // Releasing the lock rejects on Android once the activity is gone, when it no longer matters.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <Screen hasBottomInset>
      <ScreenHeader
        title={project.title}
        subtitle={t('reading.screenStaysOn')}
        actions={
          <>
            <IconButton
              icon={AArrowDown}
              label={t('reading.smaller')}
              isDisabled={!canDecrease}
              onPress={() => changeFontSize(-1)}
            />
            <IconButton
              icon={AArrowUp}
              label={t('reading.larger')}
              isDisabled={!canIncrease}
              onPress={() => changeFontSize(1)}
            />
          </>
        }
      />
      <LoadableView loadable={lyrics} skeleton={<ListSkeleton leading="none" />}>
        {(sections) => <LargeLyrics lyrics={sections} fontSize={fontSize} />}
      </LoadableView>
    </Screen>
  );
}

export function ReadingScreen(): ReactElement {
  return <ProjectRoute>{(project) => <ReadingView project={project} />}</ProjectRoute>;
}

const styles = StyleSheet.create({
  rightToLeft: { textAlign: 'right', writingDirection: 'rtl' },
  section: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.lg },
});
