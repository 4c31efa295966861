import {
  splitTermsSchema,
  type Project,
  type SharesByMemberId,
  type SplitProposal,
} from '@couplet/domain';
import { useMutation } from '@tanstack/react-query';
import { useFormik, type FormikProps } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { validateForm } from '@/lib/forms';
import { playHaptic } from '@/lib/haptics';
import { getErrorMessage } from '@/lib/i18n';
import { useSession } from '@/lib/session';

import { proposeSplit } from '../services/proposals';
import {
  buildInitialValues,
  parseSplitTerms,
  type SplitFormValues,
} from '../services/splitForm';

export interface SplitEditor {
  isOpen: boolean;
  /** Opens on the latest proposal, or on the draft that was left unsaved. */
  openSheet: () => void;
  close: () => void;
  formik: FormikProps<SplitFormValues>;
  shares: SharesByMemberId;
  /** By field: `shares` and `note`. */
  errors: Record<string, string>;
  /** A proposal that arrived during editing. Saving waits for `acknowledgeNewerProposal`. */
  newerProposal: SplitProposal | undefined;
  acknowledgeNewerProposal: () => void;
  isSaving: boolean;
  saveErrorMessage: string | undefined;
}

export function useSplitEditor(
  project: Project,
  latestProposal: SplitProposal | undefined
): SplitEditor {
  const { t } = useTranslation('splits');
  const session = useSession();
  const latestProposalId = latestProposal?.id ?? null;
  const initialValues = buildInitialValues(project.memberIds, latestProposal);
  const [isOpen, setIsOpen] = useState(false);
  const [baseProposalId, setBaseProposalId] = useState(latestProposalId);

  const saving = useMutation({
    mutationFn: (values: SplitFormValues) =>
      proposeSplit(session, {
        projectId: project.id,
        baseProposalId,
        ...parseSplitTerms(project.memberIds, values),
      }),
  });
  const formik = useFormik({
    initialValues,
    onSubmit: (values) =>
      saving.mutate(values, {
        onSuccess: ({ status }) => {
          playHaptic('success');
          setIsOpen(false);
          if (status !== 'approved') {
            showToast({ message: t('editor.proposed'), tone: 'success' });
          }
        },
      }),
  });
  // Validated on every render, because the members can change while the values do not.
  const terms = parseSplitTerms(project.memberIds, formik.values);

  function acknowledgeNewerProposal(): void {
    setBaseProposalId(latestProposalId);
    saving.reset();
  }

  function openSheet(): void {
    const hasDraft = formik.dirty && !saving.isSuccess;
    if (!hasDraft) {
      formik.resetForm({ values: initialValues });
    }
    acknowledgeNewerProposal();
    setIsOpen(true);
  }

  // While saving, the newer proposal may be this one, arriving before its response.
  const isBaseSuperseded =
    baseProposalId !== latestProposalId && !saving.isPending && !saving.isSuccess;
  return {
    isOpen,
    openSheet,
    close: () => setIsOpen(false),
    formik,
    shares: terms.shares,
    errors: validateForm(splitTermsSchema, terms),
    newerProposal: isBaseSuperseded ? latestProposal : undefined,
    acknowledgeNewerProposal,
    isSaving: saving.isPending,
    saveErrorMessage: saving.error ? getErrorMessage(saving.error) : undefined,
  };
}
