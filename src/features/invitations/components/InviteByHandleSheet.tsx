import { handleSchema, HOURLY_RATE_LIMITS, LIMITS, type Project } from '@couplet/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PromptSheet, type SheetControlProps } from '@/components/ui';
import { useSession } from '@/lib/session';

import { sendInvitation } from '../services/invitations';
import { showInvitationSent } from './showInvitationSent';

interface InviteByHandleSheetProps extends SheetControlProps {
  project: Project;
}

export function InviteByHandleSheet({
  project,
  ...sheetProps
}: InviteByHandleSheetProps): ReactElement {
  const { t } = useTranslation('invitations');
  const session = useSession();
  const invalidMessage = t('handle.invalid', {
    min: LIMITS.handleMinLength,
    max: LIMITS.handleMaxLength,
  });

  return (
    <PromptSheet
      {...sheetProps}
      title={t('menu.handle')}
      subtitle={project.title}
      label={t('handle.label')}
      prefix="@"
      hint={t('handle.hint', { limit: HOURLY_RATE_LIMITS.handleLookup })}
      submitLabel={t('handle.submit')}
      inputProps={{ autoCapitalize: 'none', autoCorrect: false, returnKeyType: 'send' }}
      validate={(text) => (handleSchema.isValidSync(text) ? undefined : invalidMessage)}
      onSubmit={async (handle) =>
        showInvitationSent(
          await sendInvitation(session, { projectId: project.id, handle })
        )
      }
    />
  );
}
