import { isActive, type Line, type LineRevision } from '@couplet/domain';
import { without } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  LoadableView,
  SectionHeader,
  Sheet,
  showToast,
  Skeleton,
  Text,
} from '@/components/ui';
import { RADII } from '@/constants/theme';
import {
  restoreDeletedLine,
  restoreLineRevision,
  useLine,
  useLineRevisions,
} from '@/features/lyrics';
import { getWriter } from '@/features/project';
import { formatRelativeTime, i18n } from '@/lib/i18n';

import type { HistoryProps } from './historyProps';
import { LineTextCard } from './LineTextCard';
import { RestoreButton } from './RestoreButton';

const CARD_HEIGHT = 104;

function describeCredit(project: HistoryProps['project'], line: Line): string {
  const author = getWriter(project, line.authorId).displayName;
  const editors = without(line.contributorIds, line.authorId)
    .map((id) => getWriter(project, id).displayName)
    .join(', ');
  return i18n.t(editors ? 'changedBy' : 'writtenBy', {
    ns: 'lineHistory',
    author,
    editors,
  });
}

function LineRevisionList(props: HistoryProps & { line: Line }): ReactElement {
  const { project, lyrics, line, onCommand, onClose } = props;
  const { t } = useTranslation('lineHistory');
  const revisions = useLineRevisions(project.id, line.id);

  function restoreRevision(revision: LineRevision): void {
    // A deleted line comes back first, with its section if that was deleted too.
    const lineResult = restoreDeletedLine(lyrics, line.id);
    const result =
      lineResult.status === 'limitExceeded'
        ? lineResult
        : restoreLineRevision(lyrics, revision);
    onClose();
    onCommand(result);
    if (result.status === 'applied') showToast({ message: t('restored') });
  }

  function renderRevision(revision: LineRevision): ReactElement {
    const { id, editorId, origin, createdAt, text } = revision;
    const time = formatRelativeTime(createdAt);
    return (
      <LineTextCard
        key={id}
        writer={getWriter(project, editorId)}
        caption={origin === 'conflict' ? `${t('conflictCopy')} · ${time}` : time}
        text={text}
        baseText={line.text}
      >
        {text !== line.text && (
          <RestoreButton text={text} onPress={() => restoreRevision(revision)} />
        )}
      </LineTextCard>
    );
  }

  return (
    <>
      <LineTextCard
        writer={getWriter(project, line.lastEditorId)}
        caption={t(isActive(line) ? 'current' : 'cut')}
        text={line.text}
      />
      <SectionHeader variant="overline" title={t('earlier')} />
      <LoadableView
        loadable={revisions}
        skeleton={<Skeleton height={CARD_HEIGHT} radius={RADII.card} />}
      >
        {(data) =>
          data.length > 0 ? (
            data.map(renderRevision)
          ) : (
            <Text tone="secondary">{t('noRevisions')}</Text>
          )
        }
      </LoadableView>
    </>
  );
}

/** Open while `lineId` is set. The line may be a deleted one. */
export function LineHistorySheet({
  lineId,
  ...props
}: HistoryProps & { lineId: string | null }): ReactElement {
  const { t } = useTranslation('lineHistory');
  const line = useLine(props.lyrics, lineId ?? '');
  return (
    <Sheet
      isOpen={line !== undefined}
      title={t('title')}
      subtitle={line && describeCredit(props.project, line)}
      onClose={props.onClose}
    >
      {line && <LineRevisionList {...props} line={line} />}
    </Sheet>
  );
}
