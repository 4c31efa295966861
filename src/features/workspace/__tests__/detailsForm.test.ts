import {
  getDetailsChanges,
  validateDetailsForm,
  type DetailsFormValues,
} from '../services/detailsForm';

const VALUES: DetailsFormValues = {
  title: 'Salt',
  musicalKey: { tonic: 'A', mode: 'minor' },
  bpm: '80',
  genre: 'folk',
};

test.each([' 92 ', '92 BPM', '092', '９２', '٩٢'])('reads the BPM %j as 92', (bpm) => {
  expect(getDetailsChanges(VALUES, { ...VALUES, bpm })).toEqual({ bpm: 92 });
});

test.each(['19', '401', '92.5', 'fast', '-92'])('rejects the BPM %j', (bpm) => {
  expect(validateDetailsForm({ ...VALUES, bpm })).toEqual({
    bpm: 'Use a whole number from 20 to 400.',
  });
});

test('clears the BPM when its field is empty', () => {
  expect(getDetailsChanges(VALUES, { ...VALUES, bpm: '' })).toEqual({ bpm: null });
});

test('rejects a title of whitespace', () => {
  expect(validateDetailsForm({ ...VALUES, title: '  ' })).toEqual({
    title: 'This can’t be empty.',
  });
});

test('reports no change when only the whitespace around the title differs', () => {
  expect(getDetailsChanges(VALUES, { ...VALUES, title: ' Salt ' })).toEqual({});
});
