import { listSelectedTranslations, type Translation } from '@couplet/domain';

import { mapLoadable, useLiveQuery, type Loadable } from '@/lib/queries';
import { usePendingPayloads, useSession } from '@/lib/session';

import {
  changeTranslationMutation,
  defineTranslationsQuery,
  overlayChanges,
} from '../services/translationDocuments';

export function useSelectedTranslations(projectId: string): Loadable<Translation[]> {
  const stored = useLiveQuery(defineTranslationsQuery(useSession().uid, projectId));
  const changes = usePendingPayloads(changeTranslationMutation);
  return mapLoadable(stored, (translations) =>
    listSelectedTranslations(overlayChanges(projectId, translations, changes))
  );
}
