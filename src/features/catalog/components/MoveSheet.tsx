import {
  flattenFolderTree,
  getFolderMoveError,
  LIMITS,
  type CatalogItem,
  type Folder,
  type FolderTree,
} from '@couplet/domain';
import Check from 'lucide-react-native/icons/check';
import FolderIcon from 'lucide-react-native/icons/folder';
import Library from 'lucide-react-native/icons/library';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Sheet, Text } from '@/components/ui';
import { COLORS, SIZES, SPACING } from '@/constants/theme';
import { useSession } from '@/lib/session';

import { moveItem } from '../services/itemActions';
import { getItemName } from '../services/itemLabels';

interface MoveSheetProps {
  isOpen: boolean;
  item: CatalogItem;
  tree: FolderTree;
  onClose: () => void;
}

function DestinationList({ item, tree, onClose }: MoveSheetProps): ReactElement {
  const { t } = useTranslation('catalog');
  const session = useSession();
  const destinations = [{ folder: null, depth: 0 }, ...flattenFolderTree(tree)];

  function selectDestination(folder: Folder | null): void {
    if ((folder?.id ?? null) !== item.parentId) {
      moveItem(session, item, folder);
    }
    onClose();
  }

  return (
    <ListGroup>
      {destinations.map(({ folder, depth }) => {
        const folderId = folder?.id ?? null;
        const isCurrent = folderId === item.parentId;
        const moveError =
          item.kind === 'folder' ? getFolderMoveError(tree, item.id, folderId) : null;
        return (
          <ListRow
            key={folderId}
            role="radio"
            aria-checked={isCurrent}
            title={folder?.name ?? t('title')}
            subtitle={
              moveError
                ? t(`move.${moveError}`, { limit: LIMITS.folderDepth })
                : undefined
            }
            icon={folder ? FolderIcon : Library}
            trailing={isCurrent && <Check size={SIZES.icon} color={COLORS.accent} />}
            hasChevron={false}
            isDisabled={moveError !== null}
            style={{ paddingLeft: depth * SPACING.lg }}
            onPress={() => selectDestination(folder)}
          />
        );
      })}
    </ListGroup>
  );
}

export function MoveSheet(props: MoveSheetProps): ReactElement {
  const { isOpen, item, tree, onClose } = props;
  const { t } = useTranslation('catalog');
  return (
    <Sheet
      isOpen={isOpen}
      title={t('move.title')}
      subtitle={getItemName(item)}
      onClose={onClose}
    >
      <DestinationList {...props} />
      {tree.folderById.size === 0 && <Text tone="secondary">{t('move.noFolders')}</Text>}
    </Sheet>
  );
}
