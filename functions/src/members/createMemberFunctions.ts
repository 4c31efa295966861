import {
  leaveProjectCallable,
  removeMemberCallable,
  transferOwnershipCallable,
} from '@couplet/domain';

import {
  implementCallable,
  readMemberProject,
  readOwnedProject,
  runTransaction,
  type CallableFunctions,
} from '../core';
import { removeMember, transferOwnership } from './memberChanges';

export function createMemberFunctions(): CallableFunctions {
  return {
    ...implementCallable(removeMemberCallable, ({ projectId, memberId }, caller) =>
      runTransaction(async (transaction) => {
        const project = await readOwnedProject(projectId, caller.id, transaction);
        return removeMember(transaction, project, memberId);
      })
    ),
    ...implementCallable(leaveProjectCallable, ({ projectId }, caller) =>
      runTransaction(async (transaction) => {
        const project = await readMemberProject(projectId, caller.id, transaction);
        await removeMember(transaction, project, caller.id);
        return null;
      })
    ),
    ...implementCallable(transferOwnershipCallable, ({ projectId, memberId }, caller) =>
      runTransaction(async (transaction) => {
        const project = await readOwnedProject(projectId, caller.id, transaction);
        return transferOwnership(transaction, project, memberId);
      })
    ),
  };
}
