import { buildTextIdea, COLLECTIONS } from '@couplet/domain';
import { cleanup, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { writeJournalEntry } from '@/features/media/services/recordingJournal';

import { createMediaSession } from '../support/createMediaSession';
import { bytesByUri, getDocumentUri } from '../support/createMemoryFiles';
import { audioDevice, MockAudioRecorder } from '../support/jest/expoAudioMock';
import {
  createProject,
  createUser,
  listStoredDocuments,
  pressButton,
  renderApp,
  setStoredDocument,
} from '../support/screens';

async function startRecording() {
  await pressButton('Record an idea');
  await screen.findByText('Recording');
}

function findIdeaPlayButton() {
  return screen.findByLabelText(/^Play Take/);
}

afterEach(() => jest.restoreAllMocks());

test('going back while recording saves the recording and says so', async () => {
  await renderApp({ user: await createUser() });
  await startRecording();

  router.back();

  expect(await screen.findByText('Your recording is saved in Ideas')).toBeTruthy();
  expect(await findIdeaPlayButton()).toBeTruthy();
});

test('opening another screen while recording saves the recording', async () => {
  await renderApp({ user: await createUser() });
  await startRecording();

  router.push('/ideas');

  expect(await screen.findByText('Your recording is saved in Ideas')).toBeTruthy();
});

test('an idea whose project was deleted converts to a new project', async () => {
  const user = await createUser();
  const deletedProject = await createProject(user, { deletedAt: Date.now() });
  await setStoredDocument(COLLECTIONS.ideas(user.id), {
    ...buildTextIdea('idea-1', 'Salt the steps', Date.now()),
    convertedProjectId: deletedProject.id,
  });
  await renderApp({ user, path: '/ideas/idea-1' });
  await screen.findByText('The project made from this idea was deleted.');

  fireEvent.press(screen.getByText('Convert to project'));

  await waitFor(async () => {
    const [idea] = await listStoredDocuments(COLLECTIONS.ideas(user.id));
    expect(
      await listStoredDocuments(COLLECTIONS.lines(idea!.convertedProjectId!))
    ).toMatchObject([{ text: 'Salt the steps' }]);
  });
});

test('an interrupted recording becomes an idea', async () => {
  const record = jest.spyOn(MockAudioRecorder.prototype, 'record');
  await renderApp({ user: await createUser() });
  await startRecording();

  record.mock.contexts[0].pause();

  expect(await screen.findByText(/^Recording was interrupted/)).toBeTruthy();
  expect(await findIdeaPlayButton()).toBeTruthy();
});

test('an empty recording is reported and creates no idea', async () => {
  audioDevice.recordedByteCount = 28;
  await renderApp({ user: await createUser() });
  await startRecording();

  await pressButton('Close');

  expect(await screen.findByText('Nothing was recorded.')).toBeTruthy();
  expect(screen.queryByText('Ideas')).toBeNull();
});

test('a recording left by a crash becomes an idea', async () => {
  const user = await createUser();
  const recorderFileName = 'ExpoAudio/crashed.m4a';
  bytesByUri.set(getDocumentUri(recorderFileName), new Uint8Array(4096));
  writeJournalEntry(createMediaSession(user.id), {
    id: 'crashed',
    name: 'Take 1',
    recorderFileName,
  });

  await renderApp({ user });

  expect(await screen.findByText(/^A recording was recovered/)).toBeTruthy();
  expect(await findIdeaPlayButton()).toBeTruthy();
});

test('an idea whose upload failed is uploaded after a restart', async () => {
  const user = await createUser();
  const { mediaStore } = await renderApp({ user });
  jest.spyOn(mediaStore, 'put').mockRejectedValue(new Error('status 503'));
  await startRecording();
  await pressButton('Stop and save');
  fireEvent.press(await screen.findByText(/^Take, /));
  await screen.findByText('Upload failed. It’s safe on this phone.');

  cleanup();
  await renderApp({ user });

  await waitFor(async () =>
    expect(
      await listStoredDocuments(COLLECTIONS.privateMediaAssets(user.id))
    ).toMatchObject([{ uploadState: 'done' }])
  );
});
