import { getFirstName, getInitials, type Project } from '@couplet/domain';

import { COLORS, getWriterColor } from '@/constants/theme';
import { i18n } from '@/lib/i18n';

/** How a current or former member appears in one project. */
export interface Writer {
  id: string;
  displayName: string;
  /** All of "Former member" for a deleted account. */
  firstName: string;
  initials: string;
  color: string;
}

/** A uid without a participant belongs to a deleted account, credited "Former member". */
export function getWriter(
  { participants }: Pick<Project, 'participants'>,
  uid: string
): Writer {
  const participant = participants[uid];
  const displayName = participant?.displayName ?? i18n.t('formerMember');
  return {
    id: uid,
    displayName,
    firstName: participant ? getFirstName(displayName) : displayName,
    initials: getInitials(displayName),
    color: participant ? getWriterColor(participant.colorIndex) : COLORS.textSecondary,
  };
}
