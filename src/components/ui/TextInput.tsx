import type { ReactElement, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  StyleSheet,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { COLORS, TYPOGRAPHY } from '@/constants/theme';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** An unframed input with the theme's font, cursor, placeholder and keyboard. */
export function TextInput({ style, ...inputProps }: TextInputProps): ReactElement {
  return (
    <NativeTextInput
      keyboardAppearance="dark"
      placeholderTextColor={COLORS.textTertiary}
      selectionColor={COLORS.accent}
      maxFontSizeMultiplier={2}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...TYPOGRAPHY.input,
    minWidth: 0,
    padding: 0,
    color: COLORS.text,
  },
});
