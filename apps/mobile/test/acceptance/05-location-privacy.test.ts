import { waitFor } from '@testing-library/react-native';
import { setUpServer } from '../harness/acceptance-server.ts';
import { launchApp, type Phone } from '../harness/phone.tsx';

// A street in Livermore, California.
const STREET_COORDINATES = { latitude: 37.68421, longitude: -121.76033 };
const server = setUpServer();

/** Collects the URL and the body of each request, and the body of its response. */
function recordTraffic({ services: { network } }: Phone) {
  const traffic: string[] = [];
  const sendRequest = network.fetch;
  network.fetch = async (request, options) => {
    traffic.push(request.url, await request.clone().text());
    const response = await sendRequest(request, options);
    traffic.push(await response.clone().text());
    return response;
  };
  return traffic;
}

async function onboardAtStreetLocation() {
  const phone = await launchApp(
    server,
    await server.createMember({ name: 'Ana', onboardingStep: 5 }),
  );
  const traffic = recordTraffic(phone);
  phone.services.location.getCoordinates.mockResolvedValue(STREET_COORDINATES);
  await phone.press('Partnership');
  await phone.press('Women');
  await phone.setValue('Distance', 100);
  await phone.press('Use my location');
  await phone.findByText(/^Livermore/);
  await phone.press('Next');
  await phone.findByLabelText('Discover');
  return traffic;
}

test('another member sees only the city and a distance rounded to 5 km', async () => {
  await onboardAtStreetLocation();
  const phone = await launchApp(server, await server.createMember({ maxDistanceKm: 100 }));
  const traffic = recordTraffic(phone);

  await phone.press("View Ana's profile");
  await phone.findByText(/^You two/);

  expect(phone.getByText('Livermore · 60 km away')).toBeOnTheScreen();
  await waitFor(() => expect(traffic.join()).toContain('"relationship"'));
  expect(traffic.join()).not.toMatch(/latitude|longitude|37\.68421|121\.76033/);
});

test("the device's coordinates never leave the phone", async () => {
  const traffic = await onboardAtStreetLocation();

  expect(traffic.join()).toContain('cityId');
  expect(traffic.join()).not.toMatch(/37\.68421|121\.76033/);
});
