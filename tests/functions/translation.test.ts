import { COLLECTIONS, LIMITS, translateLyricsCallable } from '@couplet/domain';
import { chunk, range } from 'es-toolkit';

import { createCallAs } from '../../dev/backend/callAs';
import { createFakeObjectStorage } from '../../dev/fakes/createFakeObjectStorage';
import { createDevFunctions } from '../../dev/functions/createDevFunctions';
import {
  LanguageModelError,
  type LanguageModel,
} from '../../functions/src/languageModel';
import { purgeProject } from '../../functions/src/project';
import {
  callAs,
  createLyrics,
  createProject,
  createSharedProject,
  expectRefusal,
  listStoredDocuments,
  setStoredDocument,
} from '../support/functions';
import { createScriptedLanguageModel } from '../support/languageModel';
import { createTranslation } from '../support/translation';
import { storeRateLimitUsage } from '../support/rateLimits';

async function createSong(texts = ['Kettle on']) {
  const shared = await createSharedProject();
  const projectId = shared.project.id;
  const fixtures = chunk(texts, 6).map((lines) => ({ kind: 'verse' as const, lines }));
  const { lines } = await createLyrics(projectId, shared.owner, fixtures);
  const request = {
    projectId,
    language: 'es' as const,
    lineIds: lines.map(({ id }) => id),
  };
  return { ...shared, lines, request };
}

function createCallWith(languageModel: LanguageModel) {
  return createCallAs(createDevFunctions({ languageModel }));
}

test('translates a 600-line song for a co-writer', async () => {
  const texts = range(LIMITS.lineCount).map((index) => `Kettle number ${index}`);
  const { cowriter, lines, request } = await createSong(texts);

  const response = await callAs(cowriter, translateLyricsCallable, request);

  expect(lines.map(({ id }) => response[id].text)).toEqual(
    texts.map((text) => `[es sample] ${text}`)
  );
});

test('leaves the lyrics unchanged', async () => {
  const { owner, project, lines, request } = await createSong();

  await callAs(owner, translateLyricsCallable, request);

  expect(await listStoredDocuments(COLLECTIONS.lines(project.id))).toEqual(lines);
});

test('refuses a non-member', async () => {
  const { stranger, request } = await createSong();

  await expectRefusal(callAs(stranger, translateLyricsCallable, request), 'notMember');
});

test('refuses a language that is not on offer', async () => {
  const { owner, request } = await createSong();
  const invalidRequest = { ...request, language: 'pirate talk' };

  // @ts-expect-error The language is outside the contract.
  const response = callAs(owner, translateLyricsCallable, invalidRequest);

  await expectRefusal(response, 'invalidRequest');
});

test('sends no private note to the model', async () => {
  const { owner, project, request } = await createSong();
  await setStoredDocument(COLLECTIONS.privateNotes(owner.id), {
    id: project.id,
    projectTitle: project.title,
    body: 'This one is about my landlord',
    rev: 1,
    updatedAt: 1,
  });
  const model = createScriptedLanguageModel('{"lines":{"1":"Tetera al fuego"}}');

  await createCallWith(model)(owner, translateLyricsCallable, request);

  expect(JSON.stringify(model.requests)).toContain('Kettle on');
  expect(JSON.stringify(model.requests)).not.toContain('landlord');
});

test('reports a model outage, which costs no quota', async () => {
  const { owner, request } = await createSong();
  const model = createScriptedLanguageModel(
    new LanguageModelError('timeout', 'no response')
  );

  const response = createCallWith(model)(owner, translateLyricsCallable, request);

  await expectRefusal(response, 'translationUnavailable');
  expect(await listStoredDocuments(COLLECTIONS.rateLimits(owner.id))).toEqual([
    { id: 'translation', requests: [] },
  ]);
});

test('refuses a request past the hourly limit', async () => {
  const { owner, request } = await createSong();
  await storeRateLimitUsage(owner.id, 'translation');

  await expectRefusal(callAs(owner, translateLyricsCallable, request), 'rateLimited');
});

test("a purge deletes only its own project's translations", async () => {
  const { project, cowriter } = await createSong();
  const otherProject = await createProject(cowriter);
  await createTranslation(cowriter.id, project.id, 'es');
  await createTranslation(cowriter.id, otherProject.id, 'es');

  await purgeProject(createFakeObjectStorage(), project.id);

  expect(await listStoredDocuments(COLLECTIONS.translations(cowriter.id))).toMatchObject([
    { projectId: otherProject.id },
  ]);
});
