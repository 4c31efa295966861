import { ValidationError, type AnySchema } from 'yup';

import { i18n } from '@/lib/i18n';

function getRuleMessage({ type, params, value }: ValidationError): string {
  const valueKind = Array.isArray(value)
    ? 'list'
    : typeof value === 'number'
      ? 'number'
      : 'text';
  switch (type) {
    case 'required':
    case 'optionality':
      return i18n.t('validation.required');
    case 'min':
      return i18n.t(`validation.min.${valueKind}`, { limit: params?.min });
    case 'max':
      return i18n.t(`validation.max.${valueKind}`, { limit: params?.max });
    default:
      return i18n.t('validation.invalid');
  }
}

/**
 * Checks form values with the schema that the server uses, for formik's `validate`.
 * Returns one message for each invalid field: its entry in `messageByField`, or else a
 * general wording of the first broken rule.
 */
export function validateForm(
  schema: AnySchema,
  values: object,
  messageByField: Record<string, string> = {}
): Record<string, string> {
  try {
    schema.validateSync(values, { abortEarly: false });
    return {};
  } catch (error) {
    if (!(error instanceof ValidationError)) {
      throw error;
    }
    const errors: Record<string, string> = {};
    for (const fieldError of error.inner) {
      const fieldName = fieldError.path ?? '';
      errors[fieldName] ??= messageByField[fieldName] ?? getRuleMessage(fieldError);
    }
    return errors;
  }
}
