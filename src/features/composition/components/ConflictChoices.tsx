import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, copyText } from '@/components/ui';
import {
  getStoredLine,
  type ConflictChoice,
  type LyricConflict,
} from '@/features/lyrics';
import { getWriter, type Writer } from '@/features/project';
import { formatRelativeTime } from '@/lib/i18n';
import { useSession } from '@/lib/session';

import { useEditorContext } from '../hooks/EditorContext';
import { getWriterName } from '../services/conflictLabels';
import { ConflictSideCard } from './ConflictSideCard';

type Side = 'local' | 'remote';

interface ConflictChoicesProps {
  conflict: LyricConflict;
  remoteWriter: Writer | null;
  onResolve: (choice: ConflictChoice) => void;
}

export function ConflictChoices(props: ConflictChoicesProps): ReactElement {
  const { conflict, remoteWriter, onResolve } = props;
  const { kind, localText, remoteText } = conflict;
  const { t } = useTranslation('composition');
  const { uid } = useSession();
  const { editor, participants } = useEditorContext();
  const [selectedSide, setSelectedSide] = useState<Side>('local');

  const localCard = {
    writer: getWriter({ participants }, uid),
    caption: t('conflict.timedCaption', {
      caption: t('conflict.yours'),
      time: formatRelativeTime(conflict.localEditedAt),
    }),
    text: localText,
  };
  const remoteOwner =
    remoteWriter?.id === uid
      ? t('conflict.otherDevice')
      : t('conflict.theirs', { name: getWriterName(remoteWriter) });
  const storedLine = getStoredLine(editor.lyrics, conflict.lineIds[0] ?? '');
  const remoteCard = {
    writer: remoteWriter,
    caption: storedLine
      ? t('conflict.timedCaption', {
          caption: remoteOwner,
          time: formatRelativeTime(storedLine.updatedAt),
        })
      : remoteOwner,
    text: remoteText,
  };
  const getChoice = (side: Side): { isSelected: boolean; onSelect: () => void } => ({
    isSelected: selectedSide === side,
    onSelect: () => setSelectedSide(side),
  });

  if (kind === 'text') {
    return (
      <>
        <ConflictSideCard
          {...localCard}
          otherText={remoteText}
          choice={getChoice('local')}
        />
        <ConflictSideCard
          {...remoteCard}
          otherText={localText}
          choice={getChoice('remote')}
        />
        <Button
          label={t('conflict.useSelected')}
          onPress={() => onResolve(selectedSide)}
        />
        <Button
          variant="outline"
          label={t('conflict.keepBoth')}
          onPress={() => onResolve('both')}
        />
      </>
    );
  }

  // The side that has words to lose is shown, and keeping them is the primary action.
  const isDelete = kind === 'deleteAgainstChange';
  const card = isDelete ? remoteCard : localCard;
  const keepingSide = isDelete ? 'remote' : 'local';
  const discardingSide = isDelete ? 'local' : 'remote';
  return (
    <>
      <ConflictSideCard {...card} otherText={card.text} />
      <Button
        label={t(`conflict.${kind}.${keepingSide}`)}
        onPress={() => onResolve(keepingSide)}
      />
      {kind === 'refused' && (
        <Button
          variant="secondary"
          label={t('conflict.copy')}
          onPress={() => void copyText(localText)}
        />
      )}
      <Button
        variant="outline"
        label={t(`conflict.${kind}.${discardingSide}`)}
        onPress={() => onResolve(discardingSide)}
      />
    </>
  );
}
