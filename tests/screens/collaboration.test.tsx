import { COLLECTIONS } from '@couplet/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { createSharedProject, getStoredDocument, renderApp } from '../support/screens';

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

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
