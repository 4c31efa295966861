import { useStore } from 'zustand';

import { useSession } from '@/lib/session';

import { getDeletionStore } from '../services/accountDeletion';

export function useIsDeletionRequested(): boolean {
  return useStore(getDeletionStore(useSession()), (state) => state.isRequested);
}
