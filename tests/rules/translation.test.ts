import { COLLECTIONS, LANGUAGE_TAGS, LIMITS, type LanguageTag } from '@couplet/domain';
import { range } from 'es-toolkit';
import { getDoc, setDoc } from 'firebase/firestore';

import {
  createSharedProject,
  expectAllowed,
  expectDenied,
  getDocumentAs,
  getUserByRole,
  NON_OWNER_ROLES,
  type SharedProject,
  type TestUser,
} from '../support/rules';

const MAX_ID_LENGTH = 128;

let shared: SharedProject;

beforeAll(async () => {
  shared = await createSharedProject();
});

function getTranslationAs(user: TestUser | null, language: LanguageTag = 'es') {
  const id = `${shared.project.id}_${language}`;
  return getDocumentAs(user, COLLECTIONS.translations(shared.owner.id), id);
}

function writeTranslationAs(
  user: TestUser | null,
  fields = {},
  language: LanguageTag = 'es'
) {
  const ref = getTranslationAs(user, language);
  const projectId = shared.project.id;
  return setDoc(ref, {
    id: ref.id,
    projectId,
    language,
    selectedAt: 1,
    lines: {},
    ...fields,
  });
}

function buildLines(lineCount: number, text: string) {
  return Object.fromEntries(
    range(lineCount).map((index) => [
      String(index).padStart(MAX_ID_LENGTH, 'a'),
      { text, sourceHash: 1, isEdited: true },
    ])
  );
}

test('allows the owner to write every shape of language tag on offer', async () => {
  const variantTags = LANGUAGE_TAGS.filter((language) => language.length > 2);

  await expectAllowed(
    Promise.all(
      variantTags.map((language) => writeTranslationAs(shared.owner, {}, language))
    )
  );
});

test('allows the largest translation, at three bytes a character', async () => {
  const lines = buildLines(LIMITS.lineCount, '雨'.repeat(LIMITS.translatedLineLength));

  await expectAllowed(writeTranslationAs(shared.owner, { lines }));
});

test.each(NON_OWNER_ROLES)('denies a read by %s', async (role) => {
  await expectDenied(getDoc(getTranslationAs(getUserByRole(shared, role))));
});

test.each(NON_OWNER_ROLES)('denies a write by %s', async (role) => {
  await expectDenied(writeTranslationAs(getUserByRole(shared, role)));
});

test.each([
  ['too many lines', { lines: buildLines(LIMITS.lineCount + 1, 'a') }],
  ['lines that are not a map', { lines: ['a'] }],
  ['a language that differs from its id', { language: 'fr' }],
  ['an unknown field', { sharedWith: [] }],
])('denies a translation with %s', async (_description, fields) => {
  await expectDenied(writeTranslationAs(shared.owner, fields));
});
