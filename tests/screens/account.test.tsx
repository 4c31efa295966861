import { COLLECTIONS } from '@couplet/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakeSocialSignIn } from '../../dev/fakes/createFakeSocialSignIn';
import {
  createAccount,
  createFakeConnectivity,
  createUniqueId,
  createUser,
  getStoredDocument,
  pressButton,
  renderApp,
  type TestAccount,
} from '../support/screens';

async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function signIn({ email, password }: TestAccount): Promise<void> {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

/** Calls the app's link listeners, as the system does for a running app. */
async function openLinkOnSignIn(url: string): Promise<void> {
  await screen.findByRole('button', { name: 'Sign in' });
  for (const [, listener] of jest.mocked(Linking.addEventListener).mock.calls) {
    await listener({ url });
  }
}

beforeEach(() => jest.mocked(Linking.addEventListener).mockClear());

test('a wrong password shows an inline error', async () => {
  const account = await createAccount();
  await renderApp();

  await signIn({ ...account, password: 'not-the-password' });

  expect(
    await screen.findByText('That email and password don’t match.')
  ).toBeOnTheScreen();
});

test('Sign in says "Offline" without a network', async () => {
  await renderApp({ dependencies: { connectivity: createFakeConnectivity(false) } });

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
});

test('the Google button is absent without a configured client id', async () => {
  await renderApp({ dependencies: { socialSignIn: null } });

  await screen.findByRole('button', { name: 'Sign in' });
  expect(screen.queryByRole('button', { name: 'Continue with Google' })).toBeNull();
});

describe('a link that arrives on the Sign in screen', () => {
  test('opens after signing in', async () => {
    const user = await createUser();
    await renderApp();

    await openLinkOnSignIn('couplet://settings/profile');
    await signIn(user);

    expect(await screen.findByLabelText('Display name')).toHaveDisplayValue(
      user.displayName
    );
  });

  test('is not opened again for the next account', async () => {
    const [user, nextUser] = await Promise.all([createUser(), createUser()]);
    const { firebase } = await renderApp();
    await openLinkOnSignIn('couplet://settings/profile');
    await signIn(user);
    await screen.findByLabelText('Display name');

    await firebase.auth.signOut();
    await signIn(nextUser);

    expect(await screen.findByText('No songs yet')).toBeOnTheScreen();
  });
});

test('the link that started the app survives a rejected stored session', async () => {
  const user = await createUser();
  const { firebase } = await renderApp({ user });
  await screen.findByText('No songs yet');
  screen.unmount();
  // The first answer that the restarted app gets from Auth is the sign-out below.
  jest
    .spyOn(firebase.auth, 'onAuthStateChanged')
    .mockImplementationOnce((listener) =>
      firebase.auth.beforeAuthStateChanged((nextUser) =>
        typeof listener === 'function' ? listener(nextUser) : undefined
      )
    );
  await renderApp({ path: '/settings/profile', dependencies: { firebase } });
  await screen.findByLabelText('Display name');
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('couplet://settings/profile');

  await firebase.auth.signOut();
  await signIn(user);

  expect(await screen.findByLabelText('Display name')).toHaveDisplayValue(
    user.displayName
  );
});

test('an account without a profile is deleted from Profile setup', async () => {
  const account = await createAccount();
  await renderApp({ user: account });

  await pressButton('Delete account');
  await fillField('Password', account.password);
  await pressButton('Delete my account');

  expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
});

test('a taken handle is reported at its field', async () => {
  const [account, otherUser] = await Promise.all([createAccount(), createUser()]);
  await renderApp({ user: account });

  await fillField('Display name', 'Zoë Sørensen');
  await fillField('Handle', `@${otherUser.handle}`);
  await pressButton('Save profile');

  expect(await screen.findByText('That handle is taken. Try another.')).toBeOnTheScreen();
});

test('a Google account is deleted after signing in with Google again', async () => {
  const socialSignIn = createFakeSocialSignIn(`${createUniqueId()}@example.com`);
  const { firebase } = await renderApp({
    path: '/settings/delete-account',
    dependencies: { socialSignIn },
  });
  await pressButton('Continue with Google');
  expect(await screen.findByLabelText('Display name')).toHaveDisplayValue('Robin Vale');
  const handle = createUniqueId();
  await fillField('Handle', handle);
  await pressButton('Save profile');

  await pressButton('Delete my account');

  await waitFor(() => expect(firebase.auth.currentUser).toBeNull());
  expect(await getStoredDocument(COLLECTIONS.handles, handle)).toBeUndefined();
});
