/** Arabic-Indic, Persian and full-width digits. The low four bits of each are its value. */
const NON_ASCII_DIGITS = /[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g;

/** A phone's number pad types the digits of its own language. */
export function convertToAsciiDigits(text: string): string {
  return text.replace(NON_ASCII_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}
