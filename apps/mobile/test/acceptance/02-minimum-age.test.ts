import { waitFor } from '@testing-library/react-native';
import { setUpServer } from '../harness/acceptance-server.ts';
import { createFakeServices } from '../harness/fake-services.ts';
import { launchApp } from '../harness/phone.tsx';
import { fillBasics } from '../support/onboarding.ts';

const server = setUpServer();
const NEXT_YEAR = new Date().getFullYear() + 1;

/** Opens chapter 1 at noon on 10 May of `NEXT_YEAR`, in the time zone of this process. */
async function launchAtFixedDate() {
  await server.advanceTime(new Date(NEXT_YEAR, 4, 10, 12).getTime() - Date.now());
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const services = createFakeServices(server);
  services.device.getTimeZone = () => timeZone;
  return launchApp(server, await server.createMember({ onboardingStep: 0, timeZone }), services);
}

test('Next is blocked with an age message one day before the 18th birthday', async () => {
  const phone = await launchAtFixedDate();
  await fillBasics(phone, { birthdate: `${NEXT_YEAR - 18}-05-11` });

  await phone.press('Next');

  expect(await phone.findByText('You must be 18 or older to use Overlap.')).toBeOnTheScreen();
  expect(await server.query('select from profiles')).toHaveLength(0);
});

test('Next proceeds on the 18th birthday once the age is confirmed', async () => {
  const phone = await launchAtFixedDate();
  await fillBasics(phone, { birthdate: `${NEXT_YEAR - 18}-05-10` });

  await phone.press('Next');
  await phone.pressDialogButton("Yes, I'm 18");

  expect(await phone.findByText('Chapter 2 of 6 · Photos')).toBeOnTheScreen();
});

test("the server receives the device's time zone before chapter 1 is saved", async () => {
  const services = createFakeServices(server);
  services.device.getTimeZone = () => 'Pacific/Auckland';

  await launchApp(server, await server.createMember({ onboardingStep: 0 }), services);

  await waitFor(async () => {
    const users = await server.query("select from users where time_zone = 'Pacific/Auckland'");
    expect(users).toHaveLength(1);
  });
});
