import { COLLECTIONS, getInvitationId } from '@couplet/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import { blockUser, inviteUser } from '../support/invitations';
import {
  createSharedProject,
  createUniqueId,
  createUser,
  getStoredDocument,
  pressButton,
  renderApp,
} from '../support/screens';

test('the owner removes a co-writer', async () => {
  const { project, owner, cowriter } = await createSharedProject();
  await renderApp({ user: owner, path: `/project/${project.id}?tab=details` });

  await pressButton(`${cowriter.displayName}, Co-writer, options`);
  await pressButton('Remove from song');
  await pressButton('Remove');

  expect(await screen.findByText(`Removed ${cowriter.displayName}`)).toBeOnTheScreen();
  expect(await getStoredDocument(COLLECTIONS.projects, project.id)).toMatchObject({
    memberIds: [owner.id],
  });
});

test('an invite link goes to the system share sheet with its code', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { project, owner } = await createSharedProject();
  await renderApp({ user: owner, path: `/project/${project.id}?tab=details` });

  await pressButton('Invite');
  await pressButton(/Share an invite link/);
  await pressButton('Share link');

  expect(share).toHaveBeenCalledWith({
    message: expect.stringMatching(/invite\/\w{16}\s.*code (\w{4}-){3}\w{4}$/s),
  });
});

test('the owner revokes a pending invitation', async () => {
  const { project, owner, stranger } = await createSharedProject();
  const { id } = await inviteUser(project, stranger);
  await renderApp({ user: owner, path: `/project/${project.id}?tab=details` });

  await pressButton(`Revoke the invitation to @${stranger.handle}`);

  expect(await screen.findByText('Invitation revoked')).toBeOnTheScreen();
  expect(await getStoredDocument(COLLECTIONS.invitations, id)).toMatchObject({
    status: 'revoked',
  });
});

test('a declined invitation leaves the inbox', async () => {
  const { project, stranger } = await createSharedProject();
  await inviteUser(project, stranger);
  await renderApp({ user: stranger, path: '/inbox' });

  await pressButton('Decline');

  expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
});

test('a search opened from a song invites its result into that song', async () => {
  const { project, owner } = await createSharedProject();
  const writer = await createUser({ displayName: createUniqueId(), searchable: true });
  await renderApp({ user: owner, path: `/project/${project.id}/find` });

  fireEvent.changeText(
    await screen.findByLabelText('Search by name'),
    writer.displayName
  );
  await pressButton(`Invite ${writer.displayName}`);

  expect(await screen.findByText('Invited')).toBeOnTheScreen();
  expect(
    await getStoredDocument(
      COLLECTIONS.invitations,
      getInvitationId(project.id, writer.id)
    )
  ).toMatchObject({ status: 'pending' });
});

test('Unblock deletes the block', async () => {
  const [user, blockedUser] = await Promise.all([createUser(), createUser()]);
  await blockUser(user, blockedUser);
  await renderApp({ user, path: '/blocked' });

  await pressButton(`Unblock ${blockedUser.displayName}`);

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(
      await getStoredDocument(COLLECTIONS.blockedProfiles(user.id), blockedUser.id)
    ).toBeUndefined()
  );
});
