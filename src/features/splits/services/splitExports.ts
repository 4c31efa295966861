import {
  COLLECTIONS,
  getCreditDetailsCallable,
  getSplitStatus,
  type SplitStatus,
} from '@couplet/domain';
import { limit, orderBy } from 'firebase/firestore';

import { fetchLyricSections, flushLyrics } from '@/features/lyrics';
import { callFunction, fetchDocument, fetchDocuments } from '@/lib/firebase';
import { sharePdf } from '@/lib/pdf';
import type { Session } from '@/lib/session';

import { flushCreditDetails } from './creditDetails';
import {
  buildAgreementRecord,
  buildSplitSheet,
  type AgreementContent,
} from './splitDocuments';

async function fetchAgreementContent(
  session: Session,
  agreementId: string
): Promise<AgreementContent> {
  const [agreement, agreedLyrics] = await Promise.all([
    fetchDocument(session, COLLECTIONS.splitAgreements(session.uid), agreementId),
    fetchDocument(session, COLLECTIONS.agreementLyrics(session.uid), agreementId),
  ]);
  if (!agreement || !agreedLyrics) {
    throw new Error(`uid ${session.uid} has no copy of agreement ${agreementId}`);
  }
  return { agreement, agreedLyrics };
}

/**
 * Reads everything from the server, and returns the split's status there. It shares the sheet
 * only when that status is `agreed`.
 */
export async function exportSplitSheet(
  session: Session,
  projectId: string
): Promise<SplitStatus> {
  await Promise.all([flushLyrics(session, projectId), flushCreditDetails(session)]);
  const [project, [latestProposal], sections] = await Promise.all([
    fetchDocument(session, COLLECTIONS.projects, projectId),
    fetchDocuments(
      session,
      COLLECTIONS.splitProposals(projectId),
      orderBy('number', 'desc'),
      limit(1)
    ),
    fetchLyricSections(session, projectId),
  ]);
  if (!project) {
    throw new Error(`project ${projectId} does not exist`);
  }
  const status = getSplitStatus(latestProposal);
  if (status === 'agreed' && latestProposal?.agreementId) {
    const [content, creditDetails] = await Promise.all([
      fetchAgreementContent(session, latestProposal.agreementId),
      callFunction(session, getCreditDetailsCallable, {
        projectId,
        proposalId: latestProposal.id,
      }),
    ]);
    await sharePdf(
      session.dependencies.pdf,
      buildSplitSheet(content, { project, sections, creditDetails }, Date.now())
    );
  }
  return status;
}

export async function exportAgreementRecord(
  session: Session,
  agreementId: string
): Promise<void> {
  const content = await fetchAgreementContent(session, agreementId);
  await sharePdf(session.dependencies.pdf, buildAgreementRecord(content, Date.now()));
}
