import type { SplitAgreement } from '@couplet/domain';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import FileCheck from 'lucide-react-native/icons/file-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Divider,
  EmptyState,
  ListRow,
  LoadableView,
  Screen,
  ScreenHeader,
  Text,
} from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { ProjectCover } from '@/features/project';
import { formatDateTime } from '@/lib/i18n';
import { useSession } from '@/lib/session';

import { useAgreements } from '../hooks/useSplitData';
import { formatPercentage } from '../services/splitLabels';
import { AgreementSheet } from './AgreementSheet';

function AgreementRow({
  agreement,
  onPress,
}: {
  agreement: SplitAgreement;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('splits');
  const { uid } = useSession();
  const ownEntry = agreement.writers.find(({ id }) => id === uid);
  return (
    <ListRow
      leading={<ProjectCover projectId={agreement.projectId} size={48} />}
      title={agreement.title}
      subtitle={t('agreements.agreedAt', { time: formatDateTime(agreement.agreedAt) })}
      value={ownEntry && formatPercentage(ownEntry.basisPoints)}
      onPress={onPress}
    />
  );
}

function NoAgreements(): ReactElement {
  const { t } = useTranslation('splits');
  return (
    <EmptyState
      icon={FileCheck}
      title={t('agreements.emptyTitle')}
      message={t('agreements.emptyMessage')}
    >
      <Button label={t('agreements.emptyAction')} onPress={() => router.dismissTo('/')} />
    </EmptyState>
  );
}

export function AgreementsScreen(): ReactElement {
  const { t } = useTranslation('splits');
  const agreements = useAgreements();
  const [selectedAgreement, setSelectedAgreement] = useState<SplitAgreement | null>(null);
  return (
    <Screen hasBottomInset>
      <ScreenHeader title={t('agreements.title')} />
      <LoadableView loadable={agreements}>
        {(data) =>
          data.length === 0 ? (
            <NoAgreements />
          ) : (
            <FlashList
              data={data}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => (
                <AgreementRow
                  agreement={item}
                  onPress={() => setSelectedAgreement(item)}
                />
              )}
              ListHeaderComponent={
                <Text tone="secondary" style={styles.intro}>
                  {t('agreements.intro')}
                </Text>
              }
              ItemSeparatorComponent={Divider}
              maintainVisibleContentPosition={{ disabled: true }}
              contentContainerStyle={styles.list}
            />
          )
        }
      </LoadableView>
      <AgreementSheet
        agreement={selectedAgreement}
        onClose={() => setSelectedAgreement(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.gutter },
  intro: { paddingVertical: SPACING.sm },
});
