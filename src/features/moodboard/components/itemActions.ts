import { canRemoveMoodItem, type Project } from '@couplet/domain';
import { compact } from 'es-toolkit';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import { showUndoToast, type SheetAction } from '@/components/ui';
import { playHaptic } from '@/lib/haptics';
import { i18n } from '@/lib/i18n';
import type { Session } from '@/lib/session';

import type { BoardEntry } from '../hooks/useMoodBoard';
import {
  moveMoodItem,
  removeMoodItem,
  saveMoodItem,
  setMainTrack,
} from '../services/boardActions';
import type { OpenDialog } from './boardDialogs';

interface ActionContext {
  session: Session;
  project: Project;
  entries: readonly BoardEntry[];
  openDialog: OpenDialog;
}

const t = i18n.getFixedT(null, ['moodboard', 'common']);

function listMoveActions(
  { session, project, entries }: ActionContext,
  { item }: BoardEntry
): SheetAction[] {
  const items = entries.map((entry) => entry.item);
  const index = items.findIndex(({ id }) => id === item.id);
  const moveTo = (targetIndex: number) => (): void => {
    playHaptic('selection');
    moveMoodItem(session, project.id, { items, itemId: item.id, targetIndex });
  };
  return compact([
    index > 1 && { label: t('item.moveToTop'), icon: ArrowUpToLine, onPress: moveTo(0) },
    index > 0 && {
      label: t('item.moveEarlier'),
      icon: ArrowUp,
      onPress: moveTo(index - 1),
    },
    index < items.length - 1 && {
      label: t('item.moveLater'),
      icon: ArrowDown,
      onPress: moveTo(index + 1),
    },
  ]);
}

/** Only one's own note or link can be added back, so any other removal is confirmed. */
function requestRemoval(
  { session, project, openDialog }: ActionContext,
  entry: BoardEntry
): void {
  const { item, asset } = entry;
  if (asset || item.addedBy !== session.uid) {
    openDialog({ kind: 'confirmRemoval', entry });
    return;
  }
  removeMoodItem(session, project.id, item.id, null);
  showUndoToast(t('removal.done'), () => saveMoodItem(session, project.id, item));
}

/** Offers only what the server accepts from this user. */
export function listItemActions(
  context: ActionContext,
  entry: BoardEntry
): SheetAction[] {
  const { session, project, openDialog } = context;
  const { item, asset } = entry;
  const { kind } = item;
  const isOwnItem = item.addedBy === session.uid;
  return compact([
    isOwnItem &&
      (kind === 'note' || kind === 'link') && {
        label: t('common:actions.edit'),
        icon: Pencil,
        onPress: () => openDialog({ kind, item }),
      },
    isOwnItem &&
      kind === 'audio' &&
      asset && {
        label: t('common:actions.rename'),
        icon: Pencil,
        onPress: () => openDialog({ kind: 'rename', asset }),
      },
    kind === 'audio' && {
      label: t('item.makeMainTrack'),
      icon: Disc3,
      onPress: () => setMainTrack(session, project.id, item.mediaId),
    },
    ...listMoveActions(context, entry),
    canRemoveMoodItem(item, project, session.uid) && {
      label: t('common:actions.remove'),
      icon: Trash,
      isDestructive: true,
      onPress: () => requestRemoval(context, entry),
    },
  ]);
}
