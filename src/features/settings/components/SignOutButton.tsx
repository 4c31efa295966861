import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui';

import { SignOutSheet } from './SignOutSheet';

/** For the screens that show before the Profile tab is reachable. */
export function SignOutButton(): ReactElement {
  const { t } = useTranslation('settings');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View>
      <Button
        label={t('signOut.action')}
        variant="ghost"
        size="small"
        onPress={() => setIsSheetOpen(true)}
      />
      <SignOutSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
}
