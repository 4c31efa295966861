import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';

import type { Loadable } from '@/lib/queries';
import { defineSessionValue, useSession, type Session } from '@/lib/session';

import dictionaryAsset from '../../../../assets/rhymeDictionary.yaml';

/** `null` until the first use. It is no query, because the query cache is written to disk. */
const getDictionaryStore = defineSessionValue(() =>
  createStore<Loadable<string> | null>(() => null)
);

const LOADING: Loadable<string> = { status: 'loading' };

async function loadDictionary(session: Session): Promise<void> {
  const store = getDictionaryStore(session);
  store.setState(LOADING, true);
  try {
    const data = await session.dependencies.readAssetText(dictionaryAsset);
    store.setState({ status: 'ready', data, isLive: true }, true);
  } catch (error) {
    const retry = (): void => void loadDictionary(session);
    store.setState({ status: 'error', error, retry }, true);
  }
}

/** Reads the asset on first use and keeps it for the session. */
export function useRhymeDictionary(): Loadable<string> {
  const session = useSession();
  useEffect(() => {
    if (getDictionaryStore(session).getState() === null) void loadDictionary(session);
  }, [session]);
  return useStore(getDictionaryStore(session)) ?? LOADING;
}
