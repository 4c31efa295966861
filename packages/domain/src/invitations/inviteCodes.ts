import { chunk } from 'es-toolkit';
import { string } from 'yup';

/** Crockford's Base32, which leaves out the letters that are mistaken for digits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const GROUP_LENGTH = 4;

/** 16 characters of 5 bits each: 80 random bits. */
export const INVITE_CODE_LENGTH = 16;

const CODE_PATTERN = new RegExp(`^[${ALPHABET}]{${INVITE_CODE_LENGTH}}$`);
const LINK_PATTERN = /INVITE\/([0-9A-Z-]+)/;
const GROUPED_CODE_PATTERN = /\b[0-9A-Z]{4}(?:-[0-9A-Z]{4}){3}\b/;

/** Takes `INVITE_CODE_LENGTH` random bytes. 256 is a multiple of 32, so no character is favoured. */
export function encodeInviteCode(randomBytes: Uint8Array): string {
  return Array.from(randomBytes, (byte) => ALPHABET[byte % ALPHABET.length]).join('');
}

/** "7KQ2M9XD4TWB1HZC" becomes "7KQ2-M9XD-4TWB-1HZC". */
export function formatInviteCode(code: string): string {
  return chunk([...code], GROUP_LENGTH)
    .map((group) => group.join(''))
    .join('-');
}

/** Extracts the code from a typed code, a link or a whole shared message. `null` if there is none. */
export function parseInviteCode(text: string): string | null {
  const upperText = text.normalize('NFKC').toUpperCase();
  const candidate =
    LINK_PATTERN.exec(upperText)?.[1] ??
    GROUPED_CODE_PATTERN.exec(upperText)?.[0] ??
    upperText;
  const code = candidate
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return CODE_PATTERN.test(code) ? code : null;
}

export const inviteCodeSchema = string()
  .transform((value: unknown) =>
    typeof value === 'string' ? (parseInviteCode(value) ?? value) : value
  )
  .required()
  .matches(CODE_PATTERN);
