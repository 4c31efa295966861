import type { ErrorReason } from '@couplet/domain';

export * from './backend';

/** Asserts that a callable rejects with the typed error for `reason`. */
export async function expectRefusal(
  response: Promise<unknown>,
  reason: ErrorReason
): Promise<void> {
  await expect(response).rejects.toMatchObject({ details: { reason } });
}
