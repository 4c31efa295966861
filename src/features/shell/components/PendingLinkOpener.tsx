import { router } from 'expo-router';
import { useEffect, useState } from 'react';

/**
 * Opens a link that arrived while a gate was showing. The stack mounts with the route that
 * the app started on, and the router itself handles only the links that come after that.
 */
export function PendingLinkOpener({ linkPath }: { linkPath: string | null }): null {
  const [pathOnMount] = useState(linkPath);
  useEffect(() => {
    if (pathOnMount !== null) {
      router.navigate(pathOnMount);
    }
  }, [pathOnMount]);
  return null;
}
