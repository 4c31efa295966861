import type { QueryKey } from '@tanstack/react-query';

/** Each account has its own query client, so keys need no uid. */
export const QUERY_KEYS = {
  /** `queryName` tells apart several filtered views of one collection. */
  collectionQuery: (path: string, queryName: string): QueryKey => [
    'collection',
    path,
    queryName,
  ],
  document: (path: string, id: string): QueryKey => ['document', path, id],
  profileSearches: (): QueryKey => ['profileSearch'],
  profileSearch: (filter: object): QueryKey => ['profileSearch', filter],
  publicProfile: (profileId: string): QueryKey => ['publicProfile', profileId],
  inviteLinkPreview: (code: string): QueryKey => ['inviteLinkPreview', code],
};
