import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

const APP_SCHEME_PATTERN = /^couplet:\/*/;

/** The route of the latest link that reached the app while it was running. */
export function useLatestLinkPath(): string | null {
  const [path, setPath] = useState<string | null>(null);
  useEffect(() => {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (APP_SCHEME_PATTERN.test(url)) {
        setPath(url.replace(APP_SCHEME_PATTERN, '/'));
      }
    });
    return () => subscription.remove();
  }, []);
  return path;
}
