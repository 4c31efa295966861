import {
  applyEditBatch,
  COLLECTIONS,
  type applyLyricEditsCallable,
  type EditBatchResult,
  type Profile,
  type Project,
  type RequestOf,
} from '@couplet/domain';

import {
  createCallableError,
  getDocumentRef,
  readActiveProject,
  readDocument,
  runTransaction,
  setDocuments,
} from '../core';
import { readActiveCounts, readBatchDocuments } from './readBatchDocuments';

/** Every member's catalog listens to the project, so typing must not rewrite it each time. */
const PROJECT_UPDATE_INTERVAL_MS = 10_000;
const EARLIER_BATCH_ID_COUNT = 20;

async function updateLastEditTime(project: Project): Promise<void> {
  const updatedAt = Date.now();
  if (updatedAt - project.updatedAt >= PROJECT_UPDATE_INTERVAL_MS) {
    await getDocumentRef(COLLECTIONS.projects, project.id).update({ updatedAt });
  }
}

export async function applyLyricEdits(
  { projectId, deviceId, batchId, groups }: RequestOf<typeof applyLyricEditsCallable>,
  caller: Profile
): Promise<EditBatchResult> {
  // Read before the transaction: writers who all lock the project stall each other.
  const project = await readActiveProject(projectId, caller.id);
  const counts = await readActiveCounts(projectId, groups);
  const receiptRef = getDocumentRef(
    COLLECTIONS.lyricReceipts(projectId),
    `${caller.id}.${deviceId}`
  );

  const result = await runTransaction<EditBatchResult>(async (transaction) => {
    const [member, receipt, { revisions, ...documents }] = await Promise.all([
      readDocument(
        getDocumentRef(COLLECTIONS.members(projectId), caller.id),
        transaction
      ),
      readDocument(receiptRef, transaction),
      readBatchDocuments(transaction, projectId, groups),
    ]);
    if (!member) {
      throw createCallableError(
        'notMember',
        `uid ${caller.id} left project ${projectId}`
      );
    }
    if (receipt?.batchId === batchId) {
      return JSON.parse(receipt.resultJson);
    }
    const earlierBatchIds = receipt ? [receipt.batchId, ...receipt.earlierBatchIds] : [];
    if (earlierBatchIds.includes(batchId)) {
      throw createCallableError('invalidRequest', `batchId ${batchId} is superseded`);
    }

    const outcome = applyEditBatch({ ...documents, ...counts }, groups, {
      callerId: caller.id,
      now: Date.now(),
      revisions,
    });
    const { writes } = outcome;
    setDocuments(transaction, COLLECTIONS.sections(projectId), writes.sections);
    setDocuments(transaction, COLLECTIONS.lines(projectId), writes.lines);
    setDocuments(transaction, COLLECTIONS.lineRevisions(projectId), writes.revisions);
    transaction.set(receiptRef, {
      id: receiptRef.id,
      uid: caller.id,
      batchId,
      earlierBatchIds: earlierBatchIds.slice(0, EARLIER_BATCH_ID_COUNT),
      resultJson: JSON.stringify(outcome.result),
    });
    return outcome.result;
  });

  if (result.rejections.includes(null)) {
    await updateLastEditTime(project);
  }
  return result;
}
