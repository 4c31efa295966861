import {
  divideSharesEvenly,
  formatShare,
  parseShareBasisPoints,
  type SharesByMemberId,
  type SplitProposal,
} from '@couplet/domain';
import { mapValues } from 'es-toolkit';

export interface SplitFormValues {
  /** What is typed in each field, by uid. */
  shareTexts: Record<string, string>;
  note: string;
}

export function buildEvenShareTexts(memberIds: string[]): SplitFormValues['shareTexts'] {
  return mapValues(divideSharesEvenly(memberIds), formatShare);
}

/** Starts from the latest proposal. A member who joined after it has an empty field. */
export function buildInitialValues(
  memberIds: string[],
  latestProposal: SplitProposal | undefined
): SplitFormValues {
  return {
    shareTexts: latestProposal
      ? mapValues(latestProposal.shares, formatShare)
      : buildEvenShareTexts(memberIds),
    note: '',
  };
}

/** An empty or invalid field counts as 0, which `splitTermsSchema` rejects. */
export function parseSplitTerms(
  memberIds: string[],
  { shareTexts, note }: SplitFormValues
): { shares: SharesByMemberId; note: string } {
  const shares = Object.fromEntries(
    memberIds.map((uid) => [uid, parseShareBasisPoints(shareTexts[uid] ?? '') ?? 0])
  );
  return { shares, note };
}
