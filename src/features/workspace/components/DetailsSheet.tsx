import { GENRES, LIMITS } from '@couplet/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Chip, ChipGroup, Sheet, Text, TextField } from '@/components/ui';

import type { DetailsEditor } from '../hooks/useDetailsEditor';
import { MusicalKeyPicker } from './MusicalKeyPicker';

export function DetailsSheet({ editor }: { editor: DetailsEditor }): ReactElement {
  const { t } = useTranslation(['project', 'common', 'music']);
  const { values, errors, touched, setFieldValue, setFieldTouched, submitForm } =
    editor.form;

  return (
    <Sheet
      isOpen={editor.isOpen}
      layout="tall"
      title={t('details.edit')}
      footer={
        <Button label={t('common:actions.save')} onPress={() => void submitForm()} />
      }
      onClose={editor.closeSheet}
    >
      <TextField
        label={t('details.title')}
        value={values.title}
        error={errors.title}
        characterLimit={LIMITS.titleLength}
        autoCapitalize="words"
        returnKeyType="done"
        onChangeText={(title) => void setFieldValue('title', title)}
      />
      <TextField
        label={t('details.bpm')}
        placeholder={t('details.bpmPlaceholder')}
        value={values.bpm}
        error={touched.bpm ? errors.bpm : undefined}
        inputMode="numeric"
        returnKeyType="done"
        onChangeText={(bpm) => void setFieldValue('bpm', bpm)}
        onBlur={() => void setFieldTouched('bpm')}
      />
      <MusicalKeyPicker
        value={values.musicalKey}
        onChange={(musicalKey) => void setFieldValue('musicalKey', musicalKey)}
      />
      <View>
        <Text variant="small" weight="medium" tone="secondary">
          {t('details.genre')}
        </Text>
        <ChipGroup label={t('details.genre')}>
          {GENRES.map((genre) => (
            <Chip
              key={genre}
              role="radio"
              label={t(`music:genres.${genre}`)}
              isSelected={genre === values.genre}
              onPress={() =>
                void setFieldValue('genre', genre === values.genre ? null : genre)
              }
            />
          ))}
        </ChipGroup>
      </View>
    </Sheet>
  );
}
