import { parseInviteCode } from '@couplet/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PromptSheet, type SheetControlProps } from '@/components/ui';

export function InviteCodeSheet(sheetProps: SheetControlProps): ReactElement {
  const { t } = useTranslation('invitations');
  const [code, setCode] = useState<string | null>(null);

  return (
    <PromptSheet
      {...sheetProps}
      title={t('code.title')}
      label={t('code.label')}
      hint={t('code.hint')}
      submitLabel={t('code.submit')}
      inputProps={{ autoCapitalize: 'characters', autoCorrect: false }}
      validate={(text) => (parseInviteCode(text) ? undefined : t('code.invalid'))}
      onSubmit={(text) => setCode(parseInviteCode(text))}
      onCompleted={() => router.push(`/invite/${code}`)}
    />
  );
}
