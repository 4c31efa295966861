import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, IconButton, showUndoToast } from '@/components/ui';
import { useSession } from '@/lib/session';

import {
  blockProfile,
  unblockProfile,
  type BlockTarget,
} from '../services/blockedProfiles';

interface BlockMenuProps {
  target: BlockTarget;
  /** The accessible name of the "…" button. */
  label: string;
  variant: 'secondary' | 'ghost';
}

export function BlockMenu({ target, label, variant }: BlockMenuProps): ReactElement {
  const { t } = useTranslation('invitations');
  const session = useSession();
  const [isOpen, setIsOpen] = useState(false);
  const name = target.displayName;

  function blockTarget(): void {
    blockProfile(session, target);
    showUndoToast(t('block.blocked', { name }), () => unblockProfile(session, target.id));
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={label}
        variant={variant}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        title={name}
        actions={[
          {
            label: t('block.action', { name }),
            subtitle: t('block.hint'),
            icon: Ban,
            isDestructive: true,
            onPress: blockTarget,
          },
        ]}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
