import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

const APP_SCHEME_PATTERN = /^couplet:\/*/;

function getLinkPath(url: string | null): string | null {
  return url !== null && APP_SCHEME_PATTERN.test(url)
    ? url.replace(APP_SCHEME_PATTERN, '/')
    : null;
}

/**
 * The route of the latest link that reached the app while it was running. A rejected session
 * unmounts the stack with its route, so the link that started the app then counts too.
 */
export function useLatestLinkPath(isSessionRejected: boolean): string | null {
  const [path, setPath] = useState<string | null>(null);

  useEffect(() => {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      setPath((previousPath) => getLinkPath(url) ?? previousPath)
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (isSessionRejected) {
      void Linking.getInitialURL().then((url) =>
        setPath((previousPath) => previousPath ?? getLinkPath(url))
      );
    }
  }, [isSessionRejected]);

  return path;
}
