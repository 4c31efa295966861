import { PRO_NAMES } from '@couplet/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import {
  ActionSheet,
  ListGroup,
  ListRow,
  Text,
  TextField,
  type SheetAction,
} from '@/components/ui';
import { COLORS, SIZES } from '@/constants/theme';

interface ProFieldProps {
  value: string;
  error: string | undefined;
  onChange: (proName: string) => void;
}

/** A picker of the major societies, with a text field for any other. */
export function ProField({ value, error, onChange }: ProFieldProps): ReactElement {
  const { t } = useTranslation('splits');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isOther, setIsOther] = useState(
    value !== '' && !PRO_NAMES.some((name) => name === value)
  );
  const selectedLabel = isOther ? t('credit.otherPro') : value || t('credit.noPro');

  function buildOption(
    label: string,
    proName: string,
    isOtherOption = false
  ): SheetAction {
    return {
      label,
      isSelected: label === selectedLabel,
      onPress: () => {
        if (label !== selectedLabel) {
          setIsOther(isOtherOption);
          onChange(proName);
        }
      },
    };
  }

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <>
      <View style={styles.field}>
        <Text variant="small" weight="medium" tone="secondary" aria-hidden>
          {t('credit.pro')}
        </Text>
        <ListGroup>
          <ListRow
            title={selectedLabel}
            label={`${t('credit.pro')}, ${selectedLabel}`}
            hasChevron={false}
            trailing={<ChevronDown size={SIZES.icon} color={COLORS.textTertiary} />}
            onPress={openPicker}
          />
        </ListGroup>
      </View>
      {isOther && (
        <TextField
          label={t('credit.otherProName')}
          value={value}
          error={error}
          autoCorrect={false}
          onChangeText={onChange}
        />
      )}
      <ActionSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('credit.proPickerTitle')}
        actions={[
          buildOption(t('credit.noPro'), ''),
          ...PRO_NAMES.map((name) => buildOption(name, name)),
          buildOption(t('credit.otherPro'), '', true),
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
