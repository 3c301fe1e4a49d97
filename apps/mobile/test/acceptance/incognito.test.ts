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
