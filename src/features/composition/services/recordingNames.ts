import { i18n } from '@/lib/i18n';

/** "Chorus, take 3": the number follows the highest of that section among `existingNames`. */
export function buildRecordingName(
  sectionLabel: string,
  existingNames: readonly string[]
): string {
  const formatName = (number: number): string =>
    i18n.t('recording.name', { ns: 'composition', section: sectionLabel, number });
  const usedNumbers = existingNames.map((name) => {
    const number = Number(/\d+$/.exec(name)?.[0]);
    return name === formatName(number) ? number : 0;
  });
  return formatName(Math.max(0, ...usedNumbers) + 1);
}
