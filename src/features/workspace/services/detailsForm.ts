import {
  convertToAsciiDigits,
  LIMITS,
  projectChangesSchema,
  titleSchema,
  type ProjectDetails,
} from '@couplet/domain';
import { isEqual, pickBy } from 'es-toolkit';

import { validateForm } from '@/lib/forms';
import { i18n } from '@/lib/i18n';

export type DetailsFormValues = Omit<ProjectDetails, 'bpm'> & { bpm: string };

const detailsSchema = projectChangesSchema.shape({ title: titleSchema });

/** Accepts " 92 ", "92 bpm" and non-ASCII digits. Empty is `null`; anything else is NaN. */
function parseBpm(text: string): number | null {
  const digits = convertToAsciiDigits(text).replace(/bpm/i, '').trim();
  if (digits === '') {
    return null;
  }
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

function parseDetails(values: DetailsFormValues): ProjectDetails {
  return { ...values, title: values.title.trim(), bpm: parseBpm(values.bpm) };
}

export function buildDetailsFormValues({
  title,
  musicalKey,
  bpm,
  genre,
}: ProjectDetails): DetailsFormValues {
  return { title, musicalKey, bpm: bpm?.toString() ?? '', genre };
}

export function validateDetailsForm(values: DetailsFormValues): Record<string, string> {
  return validateForm(detailsSchema, parseDetails(values), {
    bpm: i18n.t('details.invalidBpm', {
      ns: 'project',
      min: LIMITS.minBpm,
      max: LIMITS.maxBpm,
    }),
  });
}

/** Only the edited fields, so that a co-writer's change to another field survives. */
export function getDetailsChanges(
  initialValues: DetailsFormValues,
  values: DetailsFormValues
): Partial<ProjectDetails> {
  const initialDetails = parseDetails(initialValues);
  return pickBy(
    parseDetails(values),
    (value, field) => !isEqual(value, initialDetails[field])
  );
}
