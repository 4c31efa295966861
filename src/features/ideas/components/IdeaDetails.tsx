import { LIMITS } from '@couplet/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Music from 'lucide-react-native/icons/music';
import PenLine from 'lucide-react-native/icons/pen-line';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  Button,
  Card,
  IconButton,
  ListGroup,
  ListRow,
  navigateBack,
  PromptSheet,
  Screen,
  ScreenFooter,
  ScreenHeader,
  Text,
} from '@/components/ui';
import { COLORS, SIZES, SPACING } from '@/constants/theme';
import { MediaStatusLine, TrackPlayer } from '@/features/media';
import { ProjectCover } from '@/features/project';
import { SyncBanner } from '@/features/sync';
import { formatDateTime } from '@/lib/i18n';
import { useSession } from '@/lib/session';

import { useConversion, type Conversion } from '../hooks/useConversion';
import type { IdeaEntry } from '../hooks/useIdeas';
import { usePausePlaybackOnBlur } from '../hooks/usePausePlaybackOnBlur';
import { hasDraft } from '../services/drafts';
import { deleteIdea } from '../services/ideaActions';
import { saveIdea } from '../services/ideas';
import { AddToSongButton } from './AddToSongButton';

interface IdeaDetailsProps {
  entry: IdeaEntry;
  onEditText: () => void;
}

function IdeaContent({
  entry: { idea, asset },
  onEditText,
}: IdeaDetailsProps): ReactElement {
  const { t } = useTranslation('ideas');
  const session = useSession();
  if (idea.kind === 'text') {
    return (
      <Card style={styles.card}>
        <Text variant="lyric" selectable>
          {idea.text}
        </Text>
        <Button
          size="small"
          variant="secondary"
          icon={PenLine}
          label={t(hasDraft(session, idea.id) ? 'detail.resumeEdit' : 'detail.edit')}
          style={styles.editButton}
          onPress={onEditText}
        />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      {asset ? (
        <>
          <TrackPlayer asset={asset} name={idea.title} />
          <MediaStatusLine asset={asset} />
        </>
      ) : (
        <Text tone="secondary">{t('detail.audioMissing')}</Text>
      )}
    </Card>
  );
}

function ConversionNotice({ state, convert }: Conversion): ReactElement | null {
  const { t } = useTranslation('ideas');
  if (state.status === 'projectDeleted') {
    return <Text tone="secondary">{t('conversion.projectDeleted')}</Text>;
  }
  if (state.status !== 'converted' || !state.project) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        title={state.project.title}
        subtitle={t('conversion.converted')}
        leading={<ProjectCover projectId={state.project.id} size={44} />}
        trailing={<CircleCheck size={SIZES.icon} color={COLORS.accent} />}
        onPress={convert}
      />
    </ListGroup>
  );
}

export function IdeaDetails({ entry, onEditText }: IdeaDetailsProps): ReactElement {
  const { t } = useTranslation(['ideas', 'common']);
  const session = useSession();
  const { idea, asset } = entry;
  const conversion = useConversion(idea);
  const [isRenaming, setIsRenaming] = useState(false);
  const isConverted = conversion.state.status === 'converted';
  const isAudioMissing = idea.kind === 'audio' && !asset;
  usePausePlaybackOnBlur();

  function handleDelete(): void {
    navigateBack();
    deleteIdea(session, idea);
  }

  return (
    <Screen hasBottomInset>
      <ScreenHeader
        title={t(`kind.${idea.kind}`)}
        actions={
          <>
            <IconButton
              icon={Pencil}
              label={t('detail.rename')}
              onPress={() => setIsRenaming(true)}
            />
            <IconButton icon={Trash} label={t('detail.delete')} onPress={handleDelete} />
          </>
        }
      />
      <SyncBanner />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          {idea.title !== '' && (
            <Text role="heading" variant="heading">
              {idea.title}
            </Text>
          )}
          <Text variant="small" tone="secondary">
            {t('detail.captured', { time: formatDateTime(idea.createdAt) })}
          </Text>
        </View>
        <ConversionNotice {...conversion} />
        <IdeaContent entry={entry} onEditText={onEditText} />
        <AddToSongButton idea={idea} isDisabled={isAudioMissing} />
      </ScrollView>
      <ScreenFooter>
        <Button
          icon={Music}
          label={t(isConverted ? 'conversion.open' : 'conversion.convert')}
          isLoading={conversion.isPending}
          isDisabled={isAudioMissing && !isConverted}
          onPress={conversion.convert}
        />
      </ScreenFooter>
      <PromptSheet
        title={t('detail.rename')}
        label={t('detail.nameLabel')}
        submitLabel={t('common:actions.save')}
        initialValue={idea.title}
        isOptional={idea.kind === 'text'}
        characterLimit={LIMITS.titleLength}
        inputProps={{ selectTextOnFocus: true }}
        isOpen={isRenaming}
        onSubmit={(title) => saveIdea(session, { ...idea, title })}
        onClose={() => setIsRenaming(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SPACING.gutter, paddingTop: SPACING.sm },
  heading: { gap: SPACING.xs },
  card: { gap: SPACING.md },
  editButton: { alignSelf: 'flex-start' },
});
