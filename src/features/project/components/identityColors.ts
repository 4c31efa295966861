import { COVER_GRADIENTS, getWriterColor } from '@/constants/theme';

const HASH_MULTIPLIER = 31;
const HASH_MODULUS = 2 ** 31 - 1;

type CoverGradient = (typeof COVER_GRADIENTS)[number];

/** Returns a non-negative integer that is the same for `id` on every device. */
export function hashId(id: string): number {
  return Array.from(id).reduce(
    (hash, character) =>
      (hash * HASH_MULTIPLIER + character.charCodeAt(0)) % HASH_MODULUS,
    0
  );
}

export function getCoverGradient(projectId: string): CoverGradient {
  return (
    COVER_GRADIENTS[hashId(projectId) % COVER_GRADIENTS.length] ?? COVER_GRADIENTS[0]
  );
}

/** A profile's colour outside a project. Inside one, `getWriter` gives the member's colour. */
export function getProfileColor(profileId: string): string {
  return getWriterColor(hashId(profileId));
}
