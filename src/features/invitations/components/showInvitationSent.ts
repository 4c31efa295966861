import type { Invitation } from '@couplet/domain';

import { showToast } from '@/components/ui';
import { playHaptic } from '@/lib/haptics';
import { i18n } from '@/lib/i18n';

import { getRecipientName } from '../services/invitations';

export function showInvitationSent(invitation: Invitation): void {
  playHaptic('success');
  showToast({
    tone: 'success',
    message: i18n.t('sent', {
      ns: 'invitations',
      name: getRecipientName(invitation),
      title: invitation.projectTitle,
    }),
  });
}
