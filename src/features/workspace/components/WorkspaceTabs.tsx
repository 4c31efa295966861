import type { Project } from '@couplet/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Screen as NativeScreen, ScreenContainer } from 'react-native-screens';

import { SegmentedControl } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { CompositionTab } from '@/features/composition';
import { AudioMoodTab } from '@/features/moodboard';
import { SyncBanner } from '@/features/sync';

import { DetailsTab } from './DetailsTab';

/** `name` is the value of the route's `tab` parameter. The first tab is the default. */
const TABS = [
  { name: 'composition', Content: CompositionTab },
  { name: 'audio', Content: AudioMoodTab },
  { name: 'details', Content: DetailsTab },
] as const;

/** react-native-screens' `activityState` values. */
const DETACHED = 0;
const ATTACHED = 2;

/**
 * A tab mounts on its first visit and then stays mounted. Native screens keep its scroll
 * offset, which `display: 'none'` loses on iOS.
 */
export function WorkspaceTabs({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation('project');
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  const activeName = (TABS.find(({ name }) => name === tab) ?? TABS[0]).name;
  const [visitedNames, setVisitedNames] = useState([activeName]);

  if (!visitedNames.includes(activeName)) {
    setVisitedNames([...visitedNames, activeName]);
  }

  function selectTab(name: string): void {
    Keyboard.dismiss();
    router.setParams({ tab: name });
  }

  return (
    <>
      <SegmentedControl
        options={TABS.map(({ name }) => ({ value: name, label: t(`tabs.${name}`) }))}
        value={activeName}
        onChange={selectTab}
        style={styles.tabBar}
      />
      <SyncBanner />
      <ScreenContainer hasTwoStates style={styles.content}>
        {TABS.filter(({ name }) => visitedNames.includes(name)).map(
          ({ name, Content }) => (
            <NativeScreen
              key={name}
              enabled
              activityState={name === activeName ? ATTACHED : DETACHED}
              aria-hidden={name !== activeName}
              style={StyleSheet.absoluteFill}
            >
              <Content project={project} />
            </NativeScreen>
          )
        )}
      </ScreenContainer>
    </>
  );
}

const styles = StyleSheet.create({
  tabBar: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.xs },
  content: { flex: 1 },
});
