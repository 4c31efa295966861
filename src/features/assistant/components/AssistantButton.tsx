import type { Project } from '@couplet/domain';
import Music from 'lucide-react-native/icons/music';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { IconButton, Sheet } from '@/components/ui';
import { COLORS, RADII, SIZES, withOpacity } from '@/constants/theme';

import { useConversation } from '../hooks/useConversation';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';

/** Holds the conversation outside the sheet, so that a request outlasts closing it. */
export function AssistantButton({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation('assistant');
  const [isOpen, setIsOpen] = useState(false);
  const conversation = useConversation(project.id, isOpen);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <IconButton icon={Music} label={t('title')} onPress={openSheet} />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        layout="list"
        title={t('title')}
        subtitle={t('subtitle')}
        isHeaderCompact
        headerLeading={
          <View style={styles.emblem}>
            <Music size={SIZES.icon} color={COLORS.accent} />
          </View>
        }
        footer={<MessageComposer conversation={conversation} />}
      >
        <MessageList project={project} conversation={conversation} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  emblem: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: withOpacity(COLORS.accent, 0.16),
  },
});
