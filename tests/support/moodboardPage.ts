import type { Page } from '@playwright/test';

import { pressButton } from './editorPage';

interface PickedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function getAudioTabPath(projectId: string): string {
  return `/project/${projectId}?tab=audio`;
}

export async function chooseAddAction(page: Page, name: string): Promise<void> {
  await pressButton(page, 'Add to the mood board');
  await pressButton(page, name);
}

export async function pickFile(
  page: Page,
  openPicker: () => Promise<void>,
  file: PickedFile
): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await chooser.setFiles(file);
}
