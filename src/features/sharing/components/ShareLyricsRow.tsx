import { formatLyricsAsText, listWrittenLines, type Project } from '@couplet/domain';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Copy from 'lucide-react-native/icons/copy';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ActionSheet, copyText, ListRow, type SheetControlProps } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { useLyricSections } from '@/features/lyrics';
import type { PdfDocument } from '@/lib/pdf';
import { getLoadedData } from '@/lib/queries';

import { usePdfSharing } from '../hooks/usePdfSharing';
import { buildLyricSheet } from '../services/lyricSheet';

interface ShareLyricsSheetProps extends SheetControlProps {
  project: Project;
  onShareDocument: (pdfDocument: PdfDocument) => void;
}

function ShareLyricsSheet({
  project,
  onShareDocument,
  ...sheetProps
}: ShareLyricsSheetProps): ReactElement {
  const { t } = useTranslation('sharing');
  const lyrics = useLyricSections(project.id);
  const sections = getLoadedData(lyrics) ?? [];
  const isEmpty = listWrittenLines(sections).length === 0;
  const emptyReason = t(lyrics.status === 'ready' ? 'noLyrics' : 'notLoaded');
  return (
    <ActionSheet
      {...sheetProps}
      title={t('title')}
      subtitle={isEmpty ? emptyReason : project.title}
      actions={[
        {
          icon: Copy,
          label: t('copy.label'),
          subtitle: t('copy.subtitle'),
          isDisabled: isEmpty,
          onPress: () => void copyText(formatLyricsAsText(sections), t('copy.done')),
        },
        {
          icon: FileText,
          label: t('sheet.label'),
          subtitle: t('sheet.subtitle'),
          isDisabled: isEmpty,
          onPress: () => onShareDocument(buildLyricSheet(project, sections)),
        },
        {
          icon: BookOpen,
          label: t('reading.label'),
          subtitle: t('reading.subtitle'),
          onPress: () => router.push(`/project/${project.id}/reading`),
        },
      ]}
    />
  );
}

export function ShareLyricsRow({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation('sharing');
  const { shareDocument, isSharing } = usePdfSharing();
  // Details stays mounted behind the editor. Unmounted, the sheet costs a keystroke nothing.
  const [sheetState, setSheetState] = useState<'unmounted' | 'open' | 'closing'>(
    'unmounted'
  );
  return (
    <>
      <ListRow
        icon={Share}
        title={t('title')}
        trailing={
          isSharing && <ActivityIndicator aria-hidden color={COLORS.textSecondary} />
        }
        hasChevron={!isSharing}
        isDisabled={isSharing}
        onPress={() => setSheetState('open')}
      />
      {sheetState !== 'unmounted' && (
        <ShareLyricsSheet
          project={project}
          isOpen={sheetState === 'open'}
          onClose={() => setSheetState('closing')}
          onDismissed={() => setSheetState('unmounted')}
          onShareDocument={shareDocument}
        />
      )}
    </>
  );
}
