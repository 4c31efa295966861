import { useState, type ReactElement } from 'react';

import { PresentedSheet, type SheetContentProps } from './PresentedSheet';

export interface SheetControlProps {
  isOpen: boolean;
  /** Called when the sheet should close. The caller sets `isOpen` to false. */
  onClose: () => void;
  /** Called once the sheet is off screen: the time to navigate or to open another sheet. */
  onDismissed?: () => void;
}

type SheetProps = SheetControlProps & SheetContentProps;

/**
 * A native bottom sheet that is mounted only while it is on screen. During the dismissal it
 * keeps the last content that it had while open, so a caller may clear its data in `onClose`.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  const { isOpen, onClose, onDismissed } = props;
  const [lastOpenProps, setLastOpenProps] = useState<SheetProps | null>(null);
  const [dismissalCount, setDismissalCount] = useState(0);

  if (isOpen && lastOpenProps !== props) {
    setLastOpenProps(props);
  }
  if (!lastOpenProps) {
    return null;
  }

  function handleDismissed(isUserInitiated: boolean): void {
    setLastOpenProps(null);
    // The new key presents the sheet again if `isOpen` is still true.
    setDismissalCount(dismissalCount + 1);
    if (isUserInitiated) {
      onClose();
    }
    onDismissed?.();
  }

  return (
    <PresentedSheet
      key={dismissalCount}
      {...lastOpenProps}
      isOpen={isOpen}
      onDismissed={handleDismissed}
    />
  );
}
