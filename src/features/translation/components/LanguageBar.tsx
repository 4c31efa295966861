import { canSelectLanguage, type LanguageTag } from '@couplet/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui';

import { getLanguageName } from '../services/languageLabels';

interface LanguageBarProps {
  languages: LanguageTag[];
  activeLanguage: LanguageTag;
  onActivate: (language: LanguageTag) => void;
  onChangeLanguages: () => void;
}

export function LanguageBar({
  languages,
  activeLanguage,
  onActivate,
  onChangeLanguages,
}: LanguageBarProps): ReactElement {
  const { t } = useTranslation('translation');
  const canAdd = canSelectLanguage(languages);
  return (
    <ChipRow label={t('languageBar.label')}>
      {languages.map((language) => (
        <Chip
          key={language}
          role="radio"
          label={getLanguageName(language)}
          isSelected={language === activeLanguage}
          onPress={() => onActivate(language)}
        />
      ))}
      <Chip
        variant="outline"
        icon={canAdd ? Plus : Pencil}
        label={t(canAdd ? 'languageBar.add' : 'languageBar.change')}
        onPress={onChangeLanguages}
      />
    </ChipRow>
  );
}
