import {
  canSelectLanguage,
  LIMITS,
  NATIVE_NAME_BY_LANGUAGE,
  type LanguageTag,
} from '@couplet/domain';
import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
  ErrorText,
  ListRow,
  SearchField,
  Sheet,
  SheetFooterSpacer,
  type SheetControlProps,
} from '@/components/ui';
import { COLORS, SIZES, SPACING } from '@/constants/theme';
import { playHaptic } from '@/lib/haptics';
import { useSession } from '@/lib/session';

import { getLanguageName, searchLanguages } from '../services/languageLabels';
import { setLanguageSelected } from '../services/translationCommands';

interface LanguagePickerProps {
  projectId: string;
  selectedLanguages: LanguageTag[];
}

function LanguagePicker({
  projectId,
  selectedLanguages,
}: LanguagePickerProps): ReactElement {
  const { t } = useTranslation('translation');
  const session = useSession();
  const [searchText, setSearchText] = useState('');
  const [isLimitExceeded, setIsLimitExceeded] = useState(false);

  function toggleLanguage(language: LanguageTag): void {
    const isAdding = !selectedLanguages.includes(language);
    const isRefused = isAdding && !canSelectLanguage(selectedLanguages);
    setIsLimitExceeded(isRefused);
    playHaptic(isRefused ? 'error' : 'selection');
    if (!isRefused) {
      setLanguageSelected(session, { projectId, language }, isAdding);
    }
  }

  function renderRow(language: LanguageTag): ReactElement {
    const isSelected = selectedLanguages.includes(language);
    return (
      <ListRow
        role="checkbox"
        aria-checked={isSelected}
        label={getLanguageName(language)}
        title={getLanguageName(language)}
        value={NATIVE_NAME_BY_LANGUAGE[language]}
        hasChevron={false}
        trailing={isSelected && <Check size={SIZES.icon} color={COLORS.accent} />}
        onPress={() => toggleLanguage(language)}
      />
    );
  }

  return (
    <>
      <SearchField
        label={t('picker.search')}
        value={searchText}
        containerStyle={styles.search}
        onChangeText={setSearchText}
      />
      <ChipRow>
        {selectedLanguages.map((language) => (
          <Chip
            key={language}
            icon={X}
            label={getLanguageName(language)}
            aria-label={t('picker.remove', { language: getLanguageName(language) })}
            onPress={() => toggleLanguage(language)}
          />
        ))}
      </ChipRow>
      {isLimitExceeded && (
        <View style={styles.gutter}>
          <ErrorText
            message={t('picker.limit', { limit: LIMITS.translationLanguageCount })}
          />
        </View>
      )}
      <FlashList
        data={searchLanguages(searchText)}
        keyExtractor={(language) => language}
        renderItem={({ item }) => renderRow(item)}
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.gutter}
        ListFooterComponent={SheetFooterSpacer}
        ListEmptyComponent={
          <EmptyState
            title={t('picker.noMatchTitle')}
            message={t('picker.noMatchMessage')}
          />
        }
      />
    </>
  );
}

export function LanguageSheet({
  projectId,
  selectedLanguages,
  ...sheetProps
}: LanguagePickerProps & SheetControlProps): ReactElement {
  const { t } = useTranslation(['translation', 'common']);
  return (
    <Sheet
      {...sheetProps}
      layout="list"
      title={t('picker.title')}
      subtitle={t('picker.selectedCount', {
        count: selectedLanguages.length,
        limit: LIMITS.translationLanguageCount,
      })}
      footer={<Button label={t('common:actions.done')} onPress={sheetProps.onClose} />}
    >
      <LanguagePicker projectId={projectId} selectedLanguages={selectedLanguages} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.sm },
  gutter: { paddingHorizontal: SPACING.gutter },
});
