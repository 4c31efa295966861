import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../ui';

interface UnsavedChangesGuardProps {
  hasUnsavedChanges: boolean;
  /** Must make `hasUnsavedChanges` false. */
  onDiscard: () => void;
}

/** Asks before a back button or gesture leaves a form with unsaved changes. */
export function UnsavedChangesGuard({
  hasUnsavedChanges,
  onDiscard,
}: UnsavedChangesGuardProps): ReactElement {
  const { t } = useTranslation('navigation');
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [preventedAction, setPreventedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    setPreventedAction(data.action);
    setIsSheetOpen(true);
  });

  return (
    <ConfirmSheet
      isOpen={isSheetOpen}
      title={t('unsavedChanges.title')}
      message={t('unsavedChanges.message')}
      confirmLabel={t('unsavedChanges.discard')}
      cancelLabel={t('unsavedChanges.keepEditing')}
      isDestructive
      onConfirm={onDiscard}
      onClose={() => setIsSheetOpen(false)}
      onCompleted={() => preventedAction && navigation.dispatch(preventedAction)}
    />
  );
}
