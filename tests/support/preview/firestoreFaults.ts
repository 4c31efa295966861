import type { Page } from '@playwright/test';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

const FIRESTORE_URL_PATTERN = '**/google.firestore.v1.Firestore/**';

/** A WebChannel request is a form whose `req<n>___data__` fields hold JSON messages. */
const MESSAGE_FIELD_PATTERN = /^req\d+___data__$/;

interface ListenMessage {
  database: string;
  addTarget?: { targetId: number };
}

/** At every start, drops all cached queries except those on the collections at `keptPaths`. */
export async function restrictQueryCache(page: Page, keptPaths: string[]): Promise<void> {
  await page.addInitScript((paths) => {
    const cacheKeys = Object.keys(localStorage).filter((key) =>
      key.endsWith('queryCache')
    );
    for (const key of cacheKeys) {
      const cache: PersistedClient = JSON.parse(localStorage[key]);
      cache.clientState.queries = cache.clientState.queries.filter(({ queryKey }) =>
        paths.includes(String(queryKey[1]))
      );
      localStorage.setItem(key, JSON.stringify(cache));
    }
  }, keptPaths);
}

/** Leaves every Firestore request unanswered. */
export async function stallFirestore(page: Page): Promise<void> {
  await page.route(FIRESTORE_URL_PATTERN, () => {});
}

/** Points a new listen target at a document that no rule allows. */
function redirectTarget(json: string): string {
  const { database, addTarget }: ListenMessage = JSON.parse(json);
  if (!addTarget) return json;
  const documents = [`${database}/documents/unreadable/document`];
  return JSON.stringify({
    database,
    addTarget: { targetId: addTarget.targetId, documents: { documents } },
  });
}

/** Makes the rules refuse every read whose request does not match `allowedPattern`. */
export async function refuseFirestoreReads(
  page: Page,
  allowedPattern?: RegExp
): Promise<void> {
  await page.route(FIRESTORE_URL_PATTERN, (route) => {
    const body = route.request().postData();
    if (!body) return route.continue();
    const form = new URLSearchParams(body);
    for (const [field, json] of [...form]) {
      if (MESSAGE_FIELD_PATTERN.test(field) && !allowedPattern?.test(json)) {
        form.set(field, redirectTarget(json));
      }
    }
    return route.continue({ postData: form.toString() });
  });
}
