import { formatShare, parseShareBasisPoints } from '@couplet/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorText, Text, TextField } from '@/components/ui';
import { FONT_FAMILIES, SPACING } from '@/constants/theme';
import { WriterAvatar, type Writer } from '@/features/project';
import { useSession } from '@/lib/session';

import { getWriterName } from '../services/splitLabels';

/** Text such as "0." is not a share yet, and is not a mistake while it is being typed. */
const INCOMPLETE_SHARE_PATTERN = /^0?[.,]?0?$/;

interface ShareFieldProps {
  writer: Writer;
  text: string;
  onChangeText: (text: string) => void;
}

export function ShareField({
  writer,
  text,
  onChangeText,
}: ShareFieldProps): ReactElement {
  const { t } = useTranslation('splits');
  const { uid } = useSession();
  const [isFocused, setIsFocused] = useState(false);
  const basisPoints = parseShareBasisPoints(text);
  const isIncomplete = text === '' || (isFocused && INCOMPLETE_SHARE_PATTERN.test(text));

  function handleBlur(): void {
    setIsFocused(false);
    if (basisPoints !== null) {
      onChangeText(formatShare(basisPoints));
    }
  }

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <WriterAvatar writer={writer} size="md" />
        <View style={styles.name}>
          <Text variant="label" align="left" numberOfLines={2}>
            {getWriterName(writer, uid)}
          </Text>
        </View>
        <TextField
          label={t('editor.shareLabel', { name: writer.displayName })}
          isLabelHidden
          placeholder={formatShare(0)}
          suffix={t('percentSign')}
          inputMode="decimal"
          selectTextOnFocus
          value={text}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          containerStyle={styles.inputFrame}
          style={styles.input}
        />
      </View>
      {basisPoints === null && !isIncomplete && (
        <ErrorText message={t('editor.invalidShare')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  name: { flex: 1 },
  inputFrame: { width: 132 },
  input: {
    minWidth: 0,
    minHeight: 46,
    paddingVertical: SPACING.md,
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 18,
    fontVariant: ['tabular-nums'],
    textAlign: 'right',
  },
});
