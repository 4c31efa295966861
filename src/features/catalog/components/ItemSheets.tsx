import type { CatalogItem, FolderTree } from '@couplet/domain';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, showToast } from '@/components/ui';
import { useSession } from '@/lib/session';

import { useItemActions } from '../hooks/useItemActions';
import type { ItemDialog } from '../hooks/useItemDialog';
import { duplicateItem, openProject, renameItem } from '../services/itemActions';
import { getItemName, suggestDuplicateTitle } from '../services/itemLabels';
import { MoveSheet } from './MoveSheet';
import { NameSheet } from './NameSheet';

interface ItemSheetsProps {
  item: CatalogItem;
  tree: FolderTree;
  dialog: ItemDialog;
}

export function ItemSheets({ item, tree, dialog }: ItemSheetsProps): ReactElement {
  const { t } = useTranslation(['catalog', 'common']);
  const session = useSession();
  const actions = useItemActions(item, dialog.openSheet);
  // A retry sends the same id, so a lost response cannot create a second duplicate.
  const [duplicateId, setDuplicateId] = useState(() => randomUUID());
  const name = getItemName(item);

  function handleDuplicated(): void {
    showToast({
      message: t('project.duplicated'),
      action: { label: t('open'), onPress: () => openProject(duplicateId) },
    });
    setDuplicateId(randomUUID());
  }

  return (
    <>
      <ActionSheet
        isOpen={dialog.sheetName === 'options'}
        title={name}
        actions={actions}
        onClose={dialog.close}
      />
      <NameSheet
        kind={item.kind}
        isOpen={dialog.sheetName === 'rename'}
        title={t(`${item.kind}.rename`)}
        initialValue={name}
        submitLabel={t('common:actions.save')}
        onSubmit={(newName) => renameItem(session, item, newName)}
        onClose={dialog.close}
      />
      <MoveSheet
        isOpen={dialog.sheetName === 'move'}
        item={item}
        tree={tree}
        onClose={dialog.close}
      />
      <NameSheet
        kind="project"
        isOpen={dialog.sheetName === 'duplicate'}
        title={t('project.duplicate')}
        subtitle={t('project.duplicateHint')}
        initialValue={suggestDuplicateTitle(name)}
        submitLabel={t('project.duplicate')}
        onSubmit={(title) => duplicateItem(session, item, { duplicateId, title })}
        onCompleted={handleDuplicated}
        onClose={dialog.close}
      />
    </>
  );
}
