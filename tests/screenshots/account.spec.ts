import {
  captureScene,
  createAccount,
  createProject,
  createUniqueId,
  createUser,
  expect,
  goOffline,
  test,
} from '../support/preview';
import {
  confirmAccountDeletion,
  openSignOutSheet,
  signIn,
} from '../support/preview/account';

test('sign in', async ({ openApp }) => {
  const page = await openApp(null, '/profile');
  await expect(page.getByText('Write it together.')).toBeVisible();
  await captureScene(page, 'account-sign-in');

  await signIn(page, { email: 'tess@example.com', password: 'not-the-password' });
  await expect(page.getByRole('alert')).toBeVisible();
  await goOffline(page);
  await captureScene(page, 'account-sign-in-error-offline');
});

test('signing in', async ({ openApp }) => {
  const page = await openApp(null);
  await page.route('**/accounts:signInWithPassword*', () => {});
  await signIn(page, await createAccount());
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await captureScene(page, 'loading-sign-in');
});

test('delete an account without a profile', async ({ openApp }) => {
  const page = await openApp(await createAccount());
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeVisible();
  await captureScene(page, 'account-delete-without-profile');
});

test('create account and reset password', async ({ openApp }) => {
  const page = await openApp(null, '/profile');
  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByRole('button', { name: 'Create account' }).click();
  await expect(page.getByRole('alert')).toHaveCount(2);
  await captureScene(page, 'account-create-invalid');

  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await page.getByLabel('Email').fill('tess@example.com');
  await page.getByRole('button', { name: 'Send reset link' }).click();
  await expect(page.getByText('is on its way')).toBeVisible();
  await captureScene(page, 'account-reset-sent');
});

test('profile setup', async ({ openApp }) => {
  const page = await openApp(await createAccount(), '/profile');
  await page.getByLabel('Display name').fill('Zoë Sørensen');
  await page.getByRole('checkbox', { name: 'Pop', exact: true }).click();
  await page.getByText('Set up your profile').scrollIntoViewIfNeeded();
  await captureScene(page, 'account-profile-setup');

  await page.getByRole('checkbox', { name: 'Topline' }).click();
  await page.getByText('When off, people').scrollIntoViewIfNeeded();
  await captureScene(page, 'account-profile-setup-end');
});

test('profile tab and editing', async ({ openApp }) => {
  const user = await createUser({
    displayName: 'Odile Warren',
    handle: `odile_${createUniqueId().slice(-3)}`,
    role: 'both',
    genres: ['indie', 'folk', 'pop'],
    skills: ['topline', 'lyrics', 'guitar'],
    bio: 'Kitchen-table songs with big choruses. Looking for a producer who likes tape hiss.',
  });
  const page = await openApp(user, '/profile');
  await expect(page.getByText(user.email)).toBeVisible();
  await captureScene(page, 'account-profile');

  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByLabel('Handle').fill('o.w');
  await page.getByRole('button', { name: 'Save profile' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScene(page, 'account-profile-edit-invalid');

  await page.getByRole('button', { name: 'Back' }).click();
  await captureScene(page, 'account-profile-discard');
  await page.getByRole('button', { name: 'Discard changes' }).click();
  await openSignOutSheet(page);
  await expect(page.getByRole('dialog', { name: 'Sign out?' })).toBeVisible();
  await captureScene(page, 'account-sign-out');
});

test('account deletion', async ({ openApp }) => {
  const [owner, cowriter] = await Promise.all([
    createUser(),
    createUser({ displayName: 'Caleb Ruiz' }),
  ]);
  await createProject(owner, { title: 'Paper Lanterns', cowriters: [cowriter] });
  await createProject(owner, { title: 'Northbound' });
  const page = await openApp(owner, '/settings/delete-account');
  await expect(page.getByText('Passes to Caleb Ruiz')).toBeVisible();
  await captureScene(page, 'account-delete');

  await confirmAccountDeletion(page, 'not-the-password');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScene(page, 'account-delete-wrong-password');

  await page.route('**/deleteAccount', (route) => route.abort());
  await confirmAccountDeletion(page, owner.password);
  await expect(page.getByRole('button', { name: 'Finish deleting' })).toBeVisible();
  await captureScene(page, 'account-delete-interrupted');
});
