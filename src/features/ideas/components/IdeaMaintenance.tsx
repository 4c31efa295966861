import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePrivateAssets, useRecordingRecovery } from '@/features/media';
import { useOwnDocuments } from '@/lib/queries';
import { useSession } from '@/lib/session';

import { showIdeaSaved } from '../services/ideaActions';
import { createAudioIdea, ideaCollection, purgeExpiredIdeas } from '../services/ideas';

/** Mount it once per session. It turns recovered recordings into ideas and purges deleted ones. */
export function IdeaMaintenance(): null {
  const { t } = useTranslation('ideas');
  const session = useSession();
  // Measuring from the start of the session never purges an idea whose Undo is on screen.
  const [sessionStartTime] = useState(Date.now);
  // A stale copy could list an idea as deleted that another phone has restored.
  const isLive = [useOwnDocuments(ideaCollection), usePrivateAssets()].every(
    (loadable) => loadable.status === 'ready' && loadable.isLive
  );

  useRecordingRecovery((file) =>
    showIdeaSaved(createAudioIdea(session, file), t('capture.recovered'))
  );

  useEffect(() => {
    if (isLive) {
      purgeExpiredIdeas(session, sessionStartTime).catch((error: unknown) =>
        console.warn('deleted ideas are kept for the next purge', error)
      );
    }
  }, [isLive, session, sessionStartTime]);

  return null;
}
