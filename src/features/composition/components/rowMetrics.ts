import { isRightToLeft } from '@couplet/domain';
import { StyleSheet, type TextStyle } from 'react-native';

import { SPACING, TYPOGRAPHY } from '@/constants/theme';

/** The column of initials. Lyrics and section labels start to its right. */
export const CREDIT_WIDTH = SPACING.gutter + 34;
const LINE_PADDING = 5;
export const LINE_HEIGHT = TYPOGRAPHY.lyric.lineHeight + 2 * LINE_PADDING;

/** Shared by the input and the cursor overlay, which must wrap at the same characters. */
export function getLyricTextStyle(text: string): TextStyle[] {
  return isRightToLeft(text) ? [styles.lyric, styles.rightToLeft] : [styles.lyric];
}

const styles = StyleSheet.create({
  lyric: { ...TYPOGRAPHY.lyric, paddingTop: LINE_PADDING, paddingBottom: LINE_PADDING },
  rightToLeft: { textAlign: 'right', writingDirection: 'rtl' },
});
