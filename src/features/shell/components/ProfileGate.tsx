import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LoadableView, LogoMark, Screen } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useSignedInUser } from '@/features/auth';
import {
  defineOwnProfileQuery,
  OwnProfileContext,
  ProfileSetupScreen,
} from '@/features/profile';
import {
  DeleteAccountButton,
  DeletionProgressScreen,
  SignOutButton,
  useIsDeletionRequested,
} from '@/features/settings';
import { useLiveQuery } from '@/lib/queries';
import { useSession } from '@/lib/session';

function ProfileSetup(): ReactElement {
  const suggestedName = useSignedInUser()?.displayName ?? '';
  return (
    <ProfileSetupScreen
      suggestedName={suggestedName}
      headerAction={<SignOutButton />}
      footerAction={<DeleteAccountButton />}
    />
  );
}

/** Renders `children` while the user has a profile and has not asked to delete the account. */
export function ProfileGate({ children }: { children: ReactNode }): ReactElement {
  const profile = useLiveQuery(defineOwnProfileQuery(useSession().uid));
  const isDeletionRequested = useIsDeletionRequested();

  if (isDeletionRequested) {
    const isProfileIntact =
      profile.status === 'ready' && profile.isLive && profile.data !== null;
    return <DeletionProgressScreen canCancel={isProfileIntact} />;
  }
  if (profile.status !== 'ready') {
    return (
      <Screen hasBottomInset>
        <View style={styles.header}>
          <LogoMark />
          <SignOutButton />
        </View>
        <LoadableView loadable={profile}>{() => null}</LoadableView>
      </Screen>
    );
  }
  return profile.data ? (
    <OwnProfileContext value={profile.data}>{children}</OwnProfileContext>
  ) : (
    <ProfileSetup />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
  },
});
