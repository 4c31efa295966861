import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Banner,
  CardListSkeleton,
  FormScrollView,
  LoadableView,
  Screen,
  ScreenHeader,
  SectionHeader,
} from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { ReauthenticationForm } from '@/features/auth';
import { useProjects } from '@/features/project';
import { useIsOnline, useSession } from '@/lib/session';

import { setIsDeletionRequested } from '../services/accountDeletion';
import { DeletionConsequences } from './DeletionConsequences';

/** Keeps the submit button under the password field above the keyboard. */
const KEYBOARD_CLEARANCE = 110;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const session = useSession();
  const isOnline = useIsOnline();
  const projects = useProjects();

  return (
    <Screen>
      <ScreenHeader
        title={t('deleteAccount.title')}
        subtitle={t('deleteAccount.warning')}
      />
      <LoadableView
        loadable={projects}
        skeleton={<CardListSkeleton cardCount={3} cardHeight={128} />}
      >
        {(data) => (
          <FormScrollView fieldClearance={KEYBOARD_CLEARANCE}>
            <DeletionConsequences projects={data} />
            <View style={styles.confirmation}>
              <SectionHeader title={t('deleteAccount.confirm')} />
              {!isOnline && (
                <Banner icon={CloudOff} message={t('common:needsConnection')} />
              )}
              <ReauthenticationForm
                submitLabel={t('deleteAccount.submit')}
                isDisabled={!isOnline}
                onReauthenticated={() => setIsDeletionRequested(session, true)}
              />
            </View>
          </FormScrollView>
        )}
      </LoadableView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  confirmation: { gap: SPACING.xs },
});
