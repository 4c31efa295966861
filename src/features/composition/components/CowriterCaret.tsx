import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import type { Writer } from '@/features/project';

import { getLyricTextStyle } from './rowMetrics';

const FLAG_MAX_WIDTH = 64;
const LOW_SURROGATE = /[\uDC00-\uDFFF]/;

interface CowriterCaretProps {
  writer: Writer;
  text: string;
  offset: number;
}

/** An invisible copy of the line, so that text layout puts the inline caret at `offset`. */
export function CowriterCaret({
  writer,
  text,
  offset,
}: CowriterCaretProps): ReactElement {
  const { t } = useTranslation('composition');
  const name = writer.firstName;
  const colorStyle = { backgroundColor: writer.color };
  const index = LOW_SURROGATE.test(text.charAt(offset)) ? offset + 1 : offset;
  return (
    <View
      accessible
      role="img"
      aria-label={t('line.cursor', { name })}
      style={styles.overlay}
    >
      <Text style={[getLyricTextStyle(text), styles.invisible]}>
        {text.slice(0, index)}
        <View style={styles.anchor}>
          <View style={[styles.caret, colorStyle]} />
          <View style={styles.flagBounds}>
            <View style={[styles.flag, colorStyle]}>
              <Text
                variant="caption"
                weight="bold"
                tone="inverse"
                numberOfLines={1}
                allowFontScaling={false}
                style={styles.name}
              >
                {name}
              </Text>
            </View>
          </View>
        </View>
        {text.slice(index)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  invisible: { color: 'transparent' },
  anchor: { width: StyleSheet.hairlineWidth, height: 12 },
  caret: { position: 'absolute', top: -7, width: 2, height: 24, borderRadius: 1 },
  flagBounds: {
    position: 'absolute',
    top: -18,
    width: FLAG_MAX_WIDTH,
    flexDirection: 'row',
  },
  flag: {
    flexShrink: 1,
    paddingHorizontal: 4,
    borderRadius: 5,
    borderBottomLeftRadius: 0,
  },
  name: { fontSize: 10, lineHeight: 14 },
});
