import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { useRef, type ReactElement } from 'react';

import { COLORS, SIZES } from '@/constants/theme';

import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Sheet, type SheetControlProps } from './Sheet';
import type { SheetHeaderProps } from './SheetHeader';

export interface SheetAction {
  label: string;
  subtitle?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Makes the row one option of a single choice. */
  isSelected?: boolean;
  onPress: () => void;
}

interface ActionSheetProps extends SheetControlProps, SheetHeaderProps {
  actions: readonly SheetAction[];
}

/** Runs the chosen action after the dismissal, since iOS cannot present or navigate during it. */
export function ActionSheet({
  actions,
  onDismissed,
  ...sheetProps
}: ActionSheetProps): ReactElement {
  const chosenActionRef = useRef<SheetAction | null>(null);

  function chooseAction(action: SheetAction): void {
    chosenActionRef.current ??= action;
    sheetProps.onClose();
  }

  function runChosenAction(): void {
    const action = chosenActionRef.current;
    chosenActionRef.current = null;
    onDismissed?.();
    action?.onPress();
  }

  return (
    <Sheet isHeaderCompact {...sheetProps} onDismissed={runChosenAction}>
      <ListGroup>
        {actions.map((action, index) => (
          <ListRow
            key={index}
            role={action.isSelected === undefined ? 'button' : 'radio'}
            aria-checked={action.isSelected}
            title={action.label}
            subtitle={action.subtitle}
            icon={action.icon}
            isDestructive={action.isDestructive}
            isDisabled={action.isDisabled}
            hasChevron={false}
            trailing={
              action.isSelected && <Check size={SIZES.icon} color={COLORS.accent} />
            }
            onPress={() => chooseAction(action)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
