import type { CatalogItem } from '@couplet/domain';
import { useState } from 'react';
import { Keyboard } from 'react-native';

type SheetName = 'options' | 'rename' | 'move' | 'duplicate';

export interface ItemDialog {
  /** The item whose options were opened last. It stays set while a sheet closes. */
  item: CatalogItem | null;
  sheetName: SheetName | null;
  openOptions: (item: CatalogItem) => void;
  openSheet: (sheetName: SheetName) => void;
  close: () => void;
}

export function useItemDialog(): ItemDialog {
  const [item, setItem] = useState<CatalogItem | null>(null);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);

  function openOptions(pressedItem: CatalogItem): void {
    Keyboard.dismiss();
    setItem(pressedItem);
    setSheetName('options');
  }

  return {
    item,
    sheetName,
    openOptions,
    openSheet: setSheetName,
    close: () => setSheetName(null),
  };
}
