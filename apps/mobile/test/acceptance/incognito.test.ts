import { waitFor } from '@testing-library/react-native';
import { setUpServer } from '../harness/acceptance-server.ts';
import { launchApp } from '../harness/phone.tsx';
import { launchInPrivacy } from '../support/privacy.ts';

const server = setUpServer();

test('turning incognito on hides the member from someone they have not liked', async () => {
  const phone = await launchInPrivacy(server, await server.createMember());
  await waitFor(() => expect(phone.getByLabelText('Incognito')).toBeEnabled());

  await phone.setValue('Incognito', true);
  await waitFor(async () =>
    expect(await server.query('select from profiles where is_incognito')).toHaveLength(1),
  );

  const viewerPhone = await launchApp(server, await server.createMember());
  expect(await viewerPhone.findByText(/No one new nearby/)).toBeOnTheScreen();
});

test('an incognito member becomes visible to someone they like', async () => {
  const viewer = await server.createMember({ name: 'Ben' });
  const phone = await launchApp(
    server,
    await server.createMember({ name: 'Ana', isIncognito: true }),
  );

  await phone.press('Like');
  await waitFor(async () => expect(await server.query('select from swipes')).toHaveLength(1));

  const viewerPhone = await launchApp(server, viewer);
  expect(await viewerPhone.findByLabelText("View Ana's profile")).toBeOnTheScreen();
});
