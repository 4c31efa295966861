import Lock from 'lucide-react-native/icons/lock-keyhole';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider, IconButton, Text } from '@/components/ui';
import { COLORS, SIZES, SPACING } from '@/constants/theme';

import { usePrivateNote } from '../hooks/usePrivateNote';
import type { NoteSubject } from '../services/privateNotes';
import { NoteEditor } from './NoteEditor';
import { SideDrawer } from './SideDrawer';

interface NotesDrawerProps {
  project: NoteSubject;
  isOpen: boolean;
  onClose: () => void;
}

/** Keep it mounted while closed: it then keeps the phone's copy of the note current. */
export function NotesDrawer({
  project,
  isOpen,
  onClose,
}: NotesDrawerProps): ReactElement | null {
  const { t } = useTranslation(['notes', 'common']);
  const note = usePrivateNote(project);
  if (!isOpen) {
    return null;
  }
  return (
    <SideDrawer label={t('title')} onClose={onClose}>
      <View style={styles.header}>
        <Lock color={COLORS.accent} size={SIZES.icon} />
        <View style={styles.titles}>
          <Text role="heading" variant="subheading">
            {t('title')}
          </Text>
          <Text variant="small" tone="secondary">
            {t('privacy')}
          </Text>
        </View>
        <IconButton icon={X} label={t('common:actions.close')} onPress={onClose} />
      </View>
      <Divider />
      <NoteEditor {...note} />
    </SideDrawer>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  titles: { flex: 1 },
});
