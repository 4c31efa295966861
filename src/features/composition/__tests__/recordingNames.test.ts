import { buildRecordingName } from '../services/recordingNames';

test('numbers the first recording of a section 1', () => {
  expect(buildRecordingName('Chorus', ['Verse, take 1', 'Demo 4'])).toBe(
    'Chorus, take 1'
  );
});

test('continues after the highest number when an earlier recording was removed', () => {
  expect(buildRecordingName('Verse 2', ['Verse 2, take 3'])).toBe('Verse 2, take 4');
});
