import { MAX_WAVEFORM_LEVEL } from '@couplet/domain';

export const BAR_WIDTH = 2.5;
/** The distance between the centres of two bars. */
export const BAR_PITCH = 4.5;

/** One vertical stroke per level, to draw with round caps. Silence is a dot. */
export function buildBarsPath(
  levels: readonly number[],
  height: number,
  firstBarIndex = 0
): string {
  return levels
    .map((level, index) => {
      const length = Math.max((level / MAX_WAVEFORM_LEVEL) * (height - BAR_WIDTH), 0.5);
      return `M${(firstBarIndex + index + 0.5) * BAR_PITCH} ${(height - length) / 2}v${length}`;
    })
    .join('');
}
