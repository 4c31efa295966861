import { without } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, showToast } from '@/components/ui';

import { ChipField } from './ChipField';

interface TagPickerProps<Tag extends string> {
  label: string;
  tags: readonly Tag[];
  selectedTags: Tag[];
  limit: number;
  getTagLabel: (tag: Tag) => string;
  onChange: (selectedTags: Tag[]) => void;
}

export function TagPicker<Tag extends string>({
  label,
  tags,
  selectedTags,
  limit,
  getTagLabel,
  onChange,
}: TagPickerProps<Tag>): ReactElement {
  const { t } = useTranslation(['profile', 'common']);

  function toggleTag(tag: Tag): void {
    if (selectedTags.includes(tag)) {
      onChange(without(selectedTags, tag));
    } else if (selectedTags.length < limit) {
      onChange([...selectedTags, tag]);
    } else {
      showToast({ message: t('common:validation.max.list', { limit }) });
    }
  }

  return (
    <ChipField
      label={label}
      counter={t('selectedCount', { selectedCount: selectedTags.length, limit })}
    >
      {tags.map((tag) => (
        <Chip
          key={tag}
          label={getTagLabel(tag)}
          isSelected={selectedTags.includes(tag)}
          onPress={() => toggleTag(tag)}
        />
      ))}
    </ChipField>
  );
}
