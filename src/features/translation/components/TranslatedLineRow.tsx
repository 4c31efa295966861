import { isRightToLeft, LIMITS, type LinePair } from '@couplet/domain';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ErrorText, Text, TextInput } from '@/components/ui';
import { COLORS, RADII, SIZES, SPACING, TYPOGRAPHY } from '@/constants/theme';

const INPUT_PADDING = 11;

export interface LineActions {
  changeText: (lineId: string, sourceHash: number, text: string) => void;
  saveChanges: () => void;
  translateAgain: (lineId: string) => void;
}

interface TranslatedLineRowProps extends LinePair {
  languageName: string;
  sectionLabel: string;
  lineNumber: number;
  direction: 'ltr' | 'rtl';
  actions: LineActions;
}

/** Takes primitives and stable `actions`, so that a save re-renders no other row. */
export const TranslatedLineRow = memo(function TranslatedLineRow(
  props: TranslatedLineRowProps
): ReactElement {
  const { id, sourceText, sourceHash, text, status, direction, actions } = props;
  const { t } = useTranslation('translation');
  const [isFocused, setIsFocused] = useState(false);
  // Saved text is trimmed, so the input shows the typed text until it loses focus.
  const [typedText, setTypedText] = useState<string | null>(null);
  const isTooLong = typedText !== null && typedText.length > LIMITS.translatedLineLength;
  const isOutdated = status === 'outdated' || status === 'editOutdated';

  function handleChangeText(newText: string): void {
    setTypedText(newText);
    actions.changeText(id, sourceHash, newText);
  }

  function translateAgain(): void {
    setTypedText(null);
    actions.translateAgain(id);
  }

  function keepEdit(): void {
    actions.changeText(id, sourceHash, typedText ?? text);
    actions.saveChanges();
  }

  function handleBlur(): void {
    actions.saveChanges();
    setIsFocused(false);
    if (!isTooLong) {
      setTypedText(null);
    }
  }

  return (
    <View style={styles.container}>
      <View style={styles.columns}>
        <Text
          tone="secondary"
          style={[styles.source, isRightToLeft(sourceText) && styles.rtl]}
        >
          {sourceText}
        </Text>
        <TextInput
          multiline
          scrollEnabled={false}
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          aria-label={t('line.label', {
            language: props.languageName,
            section: props.sectionLabel,
            number: props.lineNumber,
          })}
          placeholder={t('line.placeholder')}
          value={typedText ?? text}
          style={[
            styles.input,
            styles[direction],
            isOutdated && styles.outdated,
            isFocused && styles.focused,
          ]}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
        />
      </View>
      {isTooLong && (
        <ErrorText message={t('line.tooLong', { limit: LIMITS.translatedLineLength })} />
      )}
      {isOutdated && (
        <Text variant="small" tone="warning" align="right">
          {t(`line.${status}`)}
        </Text>
      )}
      {status === 'editOutdated' && (
        <View style={styles.choices}>
          <Button
            size="small"
            variant="secondary"
            label={t('line.keep')}
            onPress={keepEdit}
          />
          <Button
            size="small"
            variant="secondary"
            label={t('line.translateAgain')}
            onPress={translateAgain}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, paddingTop: SPACING.xs + 2 },
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  source: { width: '42%', paddingVertical: INPUT_PADDING + 1 },
  input: {
    ...TYPOGRAPHY.body,
    flex: 1,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    paddingTop: INPUT_PADDING,
    paddingBottom: INPUT_PADDING,
    borderWidth: 1,
    borderColor: COLORS.border,
    borderRadius: RADII.cover,
    backgroundColor: COLORS.card,
  },
  ltr: { writingDirection: 'ltr' },
  rtl: { writingDirection: 'rtl', textAlign: 'right' },
  outdated: { borderColor: COLORS.warning },
  focused: { borderColor: COLORS.text },
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
});
