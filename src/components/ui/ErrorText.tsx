import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text } from './Text';

/** An inline error that screen readers announce. Renders nothing without a `message`. */
export function ErrorText({ message }: { message?: string | null }): ReactElement | null {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return message ? (
    <Text role="alert" variant="small" tone="error">
      {message}
    </Text>
  ) : null;
}
