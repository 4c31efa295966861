import { MUSICAL_MODES, MUSICAL_TONICS, type MusicalKey } from '@couplet/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipGroup, Text } from '@/components/ui';

interface MusicalKeyPickerProps {
  value: MusicalKey | null;
  onChange: (value: MusicalKey | null) => void;
}

/** Pressing the selected tonic clears the key. */
export function MusicalKeyPicker({
  value,
  onChange,
}: MusicalKeyPickerProps): ReactElement {
  const { t } = useTranslation('project');
  return (
    <View>
      <Text variant="small" weight="medium" tone="secondary">
        {t('details.key')}
      </Text>
      <ChipGroup label={t('details.key')}>
        {MUSICAL_TONICS.map((tonic) => (
          <Chip
            key={tonic}
            role="radio"
            label={tonic}
            isSelected={tonic === value?.tonic}
            onPress={() =>
              onChange(
                tonic === value?.tonic ? null : { tonic, mode: value?.mode ?? 'major' }
              )
            }
          />
        ))}
      </ChipGroup>
      <ChipGroup label={t('details.mode')}>
        {MUSICAL_MODES.map((mode) => (
          <Chip
            key={mode}
            role="radio"
            variant="outline"
            label={t(`details.modes.${mode}`)}
            isSelected={mode === value?.mode}
            isDisabled={value === null}
            onPress={() => onChange(value && { ...value, mode })}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
