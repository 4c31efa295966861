import { object, string } from 'yup';

export const MIN_PASSWORD_LENGTH = 8;

export interface Credentials {
  email: string;
  password: string;
}

/** Keyboards add capitals, and a space after a period or a suggestion. */
export function normalizeEmail(text: string): string {
  return text.replace(/\s/g, '').toLowerCase();
}

export const resetPasswordSchema = object({
  email: string().transform(normalizeEmail).required().email(),
});

export const signInSchema = resetPasswordSchema.shape({ password: string().required() });

export const createAccountSchema = resetPasswordSchema.shape({
  password: string().required().min(MIN_PASSWORD_LENGTH),
});
