import { LIMITS } from '@couplet/domain';

import { getOutline, type LyricConflict, type Lyrics } from '@/features/lyrics';
import { getSectionLabel, type Writer } from '@/features/project';
import { i18n } from '@/lib/i18n';

/** "Chorus, line 2.", or '' when the line is no longer in the song. */
function getLocationLabel(lyrics: Lyrics, [lineId = '']: readonly string[]): string {
  const section = getOutline(lyrics).find(({ lineIds }) => lineIds.includes(lineId));
  if (!section) return '';
  const line = i18n.t('line.label', {
    ns: 'composition',
    section: getSectionLabel(section),
    number: section.lineIds.indexOf(lineId) + 1,
  });
  return i18n.t('conflict.location', { ns: 'composition', line });
}

export function getWriterName(writer: Writer | null): string {
  return writer?.firstName ?? i18n.t('conflict.someone', { ns: 'composition' });
}

function getCauseLabel(conflict: LyricConflict, remoteWriter: Writer | null): string {
  if (conflict.kind !== 'refused') {
    const name = getWriterName(remoteWriter);
    return i18n.t(`conflict.${conflict.kind}.message`, { ns: 'composition', name });
  }
  const { reason } = conflict;
  return reason === 'lineCount' || reason === 'sectionCount'
    ? i18n.t(`conflict.refused.${reason}`, { ns: 'composition', ...LIMITS })
    : i18n.t(reason, { ns: 'errors', retryTime: '' });
}

export function describeConflict(
  lyrics: Lyrics,
  conflict: LyricConflict,
  remoteWriter: Writer | null
): string {
  const cause = getCauseLabel(conflict, remoteWriter);
  return `${cause} ${getLocationLabel(lyrics, conflict.lineIds)}`.trim();
}
