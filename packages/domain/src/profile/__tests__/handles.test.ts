import { handleSchema, suggestHandle } from '../handles';

test.each([
  ['Zoë Sørensen', 'zoe_sorensen'],
  ['Mary-Jane O’Neil', 'mary_jane_oneil'],
  ['Bartholomew Maximus Featherstone', 'bartholomew_maximus'],
  ['Jo', ''],
  ['김민준', ''],
])('suggests for %j the handle %j', (displayName, expected) => {
  expect(suggestHandle(displayName)).toBe(expected);
});

test('accepts a handle typed with @, capitals and spaces', () => {
  expect(handleSchema.validateSync(' @Nia_Adair ')).toBe('nia_adair');
});

test.each(['ab', 'a'.repeat(21), 'nia.adair', 'nia/adair', 'zoë', '__nia__'])(
  'rejects the handle %j',
  (handle) => {
    expect(handleSchema.isValidSync(handle)).toBe(false);
  }
);
