import { expect, type Page } from '@playwright/test';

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

/** Waits until the running recording is at least two seconds long. */
export async function waitForRecordedAudio(page: Page): Promise<void> {
  await expect(page.getByRole('timer')).toHaveText(/0:(0[2-9]|[1-5]\d)/);
}
