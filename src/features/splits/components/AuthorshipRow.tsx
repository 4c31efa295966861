import {
  countLinesByWriter,
  listWrittenLines,
  type Project,
  type WriterLineCounts,
} from '@couplet/domain';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, LoadableView, Sheet, Text } from '@/components/ui';
import { useLyricSections } from '@/features/lyrics';
import { getWriter, WriterAvatar } from '@/features/project';
import { getLoadedData } from '@/lib/queries';
import { useSession } from '@/lib/session';

import { getWriterName } from '../services/splitLabels';

function WriterLinesRow({
  project,
  counts,
}: {
  project: Project;
  counts: WriterLineCounts;
}): ReactElement {
  const { t } = useTranslation('splits');
  const { uid } = useSession();
  const writer = getWriter(project, counts.writerId);
  const remarks = [
    !project.memberIds.includes(writer.id) && t('authorship.notMember'),
    counts.editedCount > 0 && t('authorship.editedCount', { count: counts.editedCount }),
  ];
  return (
    <ListRow
      leading={<WriterAvatar writer={writer} size="md" />}
      title={getWriterName(writer, uid)}
      subtitle={remarks.filter(Boolean).join(' · ')}
      value={t('authorship.lineCount', { count: counts.authoredCount })}
    />
  );
}

/** Shows line counts, never percentages: they must not read as suggested shares. */
export function AuthorshipRow({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation('splits');
  const [isOpen, setIsOpen] = useState(false);
  const lyrics = useLyricSections(project.id);
  const loadedSections = getLoadedData(lyrics);
  return (
    <>
      <ListRow
        icon={PenLine}
        title={t('authorship.title')}
        value={
          loadedSections &&
          t('authorship.lineCount', { count: listWrittenLines(loadedSections).length })
        }
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('authorship.title')}
      >
        <Text tone="secondary">{t('authorship.message')}</Text>
        <LoadableView loadable={lyrics}>
          {(sections) => (
            <View>
              {countLinesByWriter(sections, project.memberIds).map((counts) => (
                <WriterLinesRow key={counts.writerId} project={project} counts={counts} />
              ))}
            </View>
          )}
        </LoadableView>
      </Sheet>
    </>
  );
}
