import type { SplitAgreement } from '@couplet/domain';
import { useMutation } from '@tanstack/react-query';
import { keyBy } from 'es-toolkit';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorText, ListGroup, Sheet, showErrorToast } from '@/components/ui';
import { getWriter } from '@/features/project';
import { formatDateTime } from '@/lib/i18n';
import { useIsOnline, useSession } from '@/lib/session';

import { exportAgreementRecord } from '../services/splitExports';
import { ShareBar } from './ShareBar';
import { ShareRow } from './ShareRow';

function AgreedShares({ agreement }: { agreement: SplitAgreement }): ReactElement {
  const participants = keyBy(agreement.writers, ({ id }) => id);
  const shares = agreement.writers.map(({ id, basisPoints, approvedAt }) => ({
    writer: getWriter({ participants }, id),
    basisPoints,
    approval: { decision: 'approved', decidedAt: approvedAt } as const,
  }));
  return (
    <>
      <ShareBar shares={shares} />
      <ListGroup>
        {shares.map((share) => (
          <ShareRow key={share.writer.id} {...share} isOpen={false} />
        ))}
      </ListGroup>
    </>
  );
}

interface AgreementSheetProps {
  /** `null` closes the sheet. */
  agreement: SplitAgreement | null;
  onClose: () => void;
}

export function AgreementSheet({
  agreement,
  onClose,
}: AgreementSheetProps): ReactElement {
  const { t } = useTranslation(['splits', 'common']);
  const session = useSession();
  const isOnline = useIsOnline();
  const recordExport = useMutation({
    mutationFn: (agreementId: string) => exportAgreementRecord(session, agreementId),
    onError: showErrorToast,
  });
  return (
    <Sheet
      isOpen={agreement !== null}
      onClose={onClose}
      isDismissible={!recordExport.isPending}
      title={agreement?.title ?? ''}
      subtitle={
        agreement
          ? t('agreements.agreedAt', { time: formatDateTime(agreement.agreedAt) })
          : undefined
      }
      footer={
        <>
          {!isOnline && <ErrorText message={t('common:needsConnection')} />}
          <Button
            label={t('agreements.export')}
            icon={Share}
            isLoading={recordExport.isPending}
            isDisabled={!isOnline}
            onPress={() => agreement && recordExport.mutate(agreement.id)}
          />
        </>
      }
    >
      {agreement && <AgreedShares agreement={agreement} />}
    </Sheet>
  );
}
