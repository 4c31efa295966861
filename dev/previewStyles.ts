import { COLORS } from '@/constants/theme';

/** Removes what a browser adds to the phone's look, and lets multiline inputs grow. */
const PREVIEW_CSS = `
  html { background: ${COLORS.background}; color-scheme: dark; }
  * { outline: none; scrollbar-width: none; -webkit-tap-highlight-color: transparent; }
  textarea { field-sizing: content; }
`;

export function applyPreviewStyles(): void {
  const style = document.createElement('style');
  style.textContent = PREVIEW_CSS;
  document.head.append(style);
}
