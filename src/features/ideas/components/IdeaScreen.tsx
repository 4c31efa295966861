import { router, useLocalSearchParams } from 'expo-router';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  EmptyState,
  LoadableView,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonGroup,
} from '@/components/ui';
import { RADII, SPACING } from '@/constants/theme';
import { getLoadedData } from '@/lib/queries';
import { useSession } from '@/lib/session';

import { useIdeas, type IdeaEntry } from '../hooks/useIdeas';
import { hasDraft } from '../services/drafts';
import { saveIdea } from '../services/ideas';
import { IdeaDetails } from './IdeaDetails';
import { LyricForm } from './LyricForm';

/** A text idea with an unsaved edit opens on that edit. */
function LoadedIdea({ entry }: { entry: IdeaEntry }): ReactElement {
  const { t } = useTranslation(['ideas', 'common']);
  const session = useSession();
  const { idea } = entry;
  const [isEditing, setIsEditing] = useState(() => hasDraft(session, idea.id));

  if (!isEditing || idea.kind !== 'text') {
    return <IdeaDetails entry={entry} onEditText={() => setIsEditing(true)} />;
  }
  return (
    <Screen>
      <ScreenHeader title={t('detail.edit')} onBack={() => setIsEditing(false)} />
      <LyricForm
        draftId={idea.id}
        initialText={idea.text}
        submitLabel={t('common:actions.save')}
        onSubmit={(text) => {
          saveIdea(session, { ...idea, text });
          setIsEditing(false);
        }}
        onDiscard={() => setIsEditing(false)}
      />
    </Screen>
  );
}

export function IdeaScreen(): ReactElement {
  const { t } = useTranslation('ideas');
  const { ideaId } = useLocalSearchParams<{ ideaId: string }>();
  const ideas = useIdeas();
  const entry = getLoadedData(ideas)?.find(({ idea }) => idea.id === ideaId);

  if (entry) {
    return <LoadedIdea key={ideaId} entry={entry} />;
  }
  const skeleton = (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width="60%" height={30} />
      <Skeleton height={190} radius={RADII.card} />
    </SkeletonGroup>
  );
  return (
    <Screen hasBottomInset>
      <ScreenHeader />
      <LoadableView loadable={ideas} skeleton={skeleton}>
        {() => (
          <EmptyState
            icon={Lightbulb}
            title={t('detail.unavailableTitle')}
            message={t('detail.unavailableMessage')}
          >
            <Button
              label={t('detail.unavailableAction')}
              onPress={() => router.dismissTo('/ideas')}
            />
          </EmptyState>
        )}
      </LoadableView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.lg, padding: SPACING.gutter },
});
