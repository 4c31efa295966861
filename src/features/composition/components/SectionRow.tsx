import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text } from '@/components/ui';

import { CREDIT_WIDTH } from './rowMetrics';

interface SectionRowProps {
  id: string;
  label: string;
  onOpenMenu: (sectionId: string) => void;
}

export const SectionRow = memo(function SectionRow({
  id,
  label,
  onOpenMenu,
}: SectionRowProps): ReactElement {
  const { t } = useTranslation('composition');
  return (
    <View style={styles.row}>
      <Text role="heading" variant="overline" tone="secondary" style={styles.label}>
        {label}
      </Text>
      <IconButton
        icon={Ellipsis}
        variant="ghost"
        size={36}
        label={t('section.options', { section: label })}
        style={styles.menuButton}
        onPress={() => onOpenMenu(id)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', paddingLeft: CREDIT_WIDTH },
  label: { flex: 1, paddingBottom: 4 },
  menuButton: { marginRight: 2, paddingTop: 20, height: 44 },
});
