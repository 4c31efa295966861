import { COLORS } from '@/constants/theme';

/** Removes what a browser adds to the phone's look, and lets multiline inputs grow. */
const PREVIEW_CSS = `
  html { background: ${COLORS.background}; color-scheme: dark; }
  * { outline: none; scrollbar-width: none; -webkit-tap-highlight-color: transparent; }
  /* On a phone, an icon does not shrink to make room for text. */
  svg { flex-shrink: 0; }
  textarea { field-sizing: content; }
  /* A browser scrolls hidden overflow to reveal an input that is focused while its sheet slides in. */
  [data-vaul-detached-wrapper], [data-vaul-drawer] { overflow: clip !important; }
  /* react-native-web ignores thumbColor while a switch is on. */
  div:has(+ input[role="switch"]) { background-color: ${COLORS.text} !important; }
`;

export function applyPreviewStyles(): void {
  const style = document.createElement('style');
  style.textContent = PREVIEW_CSS;
  document.head.append(style);
}
