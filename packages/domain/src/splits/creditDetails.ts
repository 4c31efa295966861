import { sum } from 'es-toolkit';
import { object, string } from 'yup';

import { convertToAsciiDigits, LIMITS } from '../core';

/** Performing rights organizations. */
export const PRO_NAMES = [
  'ASCAP',
  'BMI',
  'SESAC',
  'GMR',
  'SOCAN',
  'PRS',
  'IMRO',
  'SACEM',
  'GEMA',
  'SGAE',
  'SIAE',
  'BUMA',
  'STIM',
  'TONO',
  'KODA',
  'APRA',
  'JASRAC',
  'KOMCA',
  'IPRS',
  'SACM',
  'UBC',
  'SAMRO',
] as const;

/** An empty string is a detail that the writer did not give. */
export interface CreditDetails {
  legalName: string;
  /** One of PRO_NAMES, or another society's name. */
  proName: string;
  ipiNumber: string;
  publisher: string;
}

export const EMPTY_CREDIT_DETAILS: CreditDetails = {
  legalName: '',
  proName: '',
  ipiNumber: '',
  publisher: '',
};

export const CREDIT_DETAILS_ID = 'creditDetails';

/** The document of `users/{uid}/settings` whose id is CREDIT_DETAILS_ID. */
export interface CreditDetailsSetting {
  id: string;
  details: CreditDetails;
}

const IPI_LENGTH = 11;
const IPI_BASE_LENGTH = 9;
const IPI_MODULUS = 101;

function computeIpiCheckNumber(baseDigits: string): number {
  const weightedSum = sum(
    Array.from(baseDigits, (digit, index) => Number(digit) * (10 - index))
  );
  const remainder = weightedSum % IPI_MODULUS;
  return remainder === 0 ? 0 : (IPI_MODULUS - remainder) % 100;
}

/** Returns the 11-digit IPI name number, or `null` when the check digits do not match. */
export function normalizeIpiNumber(text: string): string | null {
  const digits = convertToAsciiDigits(text).replace(/[\s.-]/g, '');
  if (!/^\d{1,11}$/.test(digits) || Number(digits) === 0) {
    return null;
  }
  const ipiNumber = digits.padStart(IPI_LENGTH, '0');
  const checkNumber = computeIpiCheckNumber(ipiNumber.slice(0, IPI_BASE_LENGTH));
  return Number(ipiNumber.slice(IPI_BASE_LENGTH)) === checkNumber ? ipiNumber : null;
}

const creditTextSchema = string().trim().max(LIMITS.titleLength).defined();

export const creditDetailsSchema = object({
  legalName: creditTextSchema,
  proName: creditTextSchema,
  ipiNumber: string()
    .trim()
    .defined()
    .transform((text: string) => normalizeIpiNumber(text) ?? text)
    .test('checkDigits', (text) => text === '' || normalizeIpiNumber(text) !== null),
  publisher: creditTextSchema,
});
