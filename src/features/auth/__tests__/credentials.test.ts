import { createAccountSchema, signInSchema } from '../services/credentials';

test('accepts an email with stray spaces and capitals', () => {
  const credentials = signInSchema.validateSync({
    email: ' Tess@Example. com ',
    password: 'x',
  });

  expect(credentials.email).toBe('tess@example.com');
});

test('keeps the spaces and capitals of a password', () => {
  const credentials = signInSchema.validateSync({
    email: 'tess@example.com',
    password: ' Low Tide ',
  });

  expect(credentials.password).toBe(' Low Tide ');
});

test('requires eight characters of a new password', () => {
  expect(
    createAccountSchema.isValidSync({ email: 'tess@example.com', password: '1234567' })
  ).toBe(false);
});
