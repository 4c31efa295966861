import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Inbox from 'lucide-react-native/icons/inbox';
import Library from 'lucide-react-native/icons/library';
import Mic from 'lucide-react-native/icons/mic';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingTabBar, type TabBarItem } from '@/components/navigation';
import { openCapture } from '@/features/ideas';
import { useInboxItemCount } from '@/features/inbox';

function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation('navigation');
  const inboxItemCount = useInboxItemCount();
  // Each key is the name of a route in `app/(app)/(tabs)`.
  const items: TabBarItem[] = [
    { key: 'index', label: t('tabs.catalog'), icon: Library },
    { key: 'find', label: t('tabs.find'), icon: UsersRound },
    { key: 'inbox', label: t('tabs.inbox'), icon: Inbox, badgeCount: inboxItemCount },
    { key: 'profile', label: t('tabs.profile'), icon: CircleUserRound },
  ];

  function selectTab(routeName: string): void {
    // `useScrollToTop` listens for this event.
    const target = state.routes.find(({ name }) => name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <FloatingTabBar
      items={items}
      activeKey={state.routes[state.index]?.name ?? ''}
      trailingAction={{
        label: t('captureIdea'),
        icon: Mic,
        onPress: () => openCapture('audio'),
      }}
      onSelect={selectTab}
    />
  );
}

export function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
