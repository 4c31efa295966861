import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { COLORS, RADII, SIZES, SPACING } from '@/constants/theme';

import { ErrorText } from './ErrorText';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` as the accessible name and the default placeholder only. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  /** Shows a counter. Unlike `maxLength`, it neither truncates text nor breaks IME input. */
  characterLimit?: number;
  isPassword?: boolean;
  prefix?: ReactNode;
  suffix?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
}

function Affix({ children }: { children: ReactNode }): ReactNode {
  return typeof children === 'string' ? (
    <Text variant="input" tone="secondary">
      {children}
    </Text>
  ) : (
    children
  );
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  characterLimit,
  isPassword = false,
  prefix,
  suffix,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation('ui');
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const length = inputProps.value?.length ?? 0;

  return (
    <View style={[styles.container, containerStyle]}>
      {!isLabelHidden && (
        <Text variant="small" weight="medium" tone="secondary" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        <Affix>{prefix}</Affix>
        <TextInput
          aria-label={label}
          placeholder={isLabelHidden ? label : undefined}
          secureTextEntry={isPassword && !isRevealed}
          autoCapitalize={isPassword ? 'none' : undefined}
          autoCorrect={isPassword ? false : undefined}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        <Affix>{suffix}</Affix>
        {isPassword && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'hidePassword' : 'showPassword')}
            variant="ghost"
            style={styles.revealButton}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {(Boolean(error || hint) || characterLimit !== undefined) && (
        <View style={styles.footer}>
          <View style={styles.message}>
            {error ? (
              <ErrorText message={error} />
            ) : (
              <Text variant="small" tone="tertiary">
                {hint}
              </Text>
            )}
          </View>
          {characterLimit !== undefined && (
            <Text
              variant="small"
              tone={length > characterLimit ? 'error' : 'tertiary'}
              isTabular
            >
              {t('characterCount', { length, limit: characterLimit })}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderColor: COLORS.control,
    borderRadius: RADII.card,
    backgroundColor: COLORS.card,
  },
  focused: { borderColor: COLORS.text },
  invalid: { borderColor: COLORS.error },
  input: { flex: 1, minHeight: SIZES.control, paddingVertical: 15 },
  multiline: { minHeight: 96, maxHeight: 220, textAlignVertical: 'top' },
  revealButton: { marginRight: -SPACING.md },
  footer: { flexDirection: 'row', gap: SPACING.md },
  message: { flex: 1 },
});
