import { createStore, useStore } from 'zustand';

import { defineSessionValue, useSession, type Session } from '@/lib/session';

export interface ToolSettings {
  showsSyllableCounts: boolean;
  showsRhymes: boolean;
}

const STORAGE_KEY = 'writingTools';
const DEFAULT_SETTINGS: ToolSettings = { showsSyllableCounts: true, showsRhymes: true };

const getSettingsStore = defineSessionValue(({ storage }) => {
  const store = createStore(
    () => storage.read<ToolSettings>(STORAGE_KEY) ?? DEFAULT_SETTINGS
  );
  store.subscribe((settings) => storage.write(STORAGE_KEY, settings));
  return store;
});

export function useToolSetting(name: keyof ToolSettings): boolean {
  return useStore(getSettingsStore(useSession()), (settings) => settings[name]);
}

export function updateToolSettings(
  session: Session,
  changes: Partial<ToolSettings>
): void {
  getSettingsStore(session).setState(changes);
}
