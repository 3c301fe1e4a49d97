import { act, waitFor } from '@testing-library/react-native';
import { setUpServer } from '../harness/acceptance-server.ts';
import { createFakeServices } from '../harness/fake-services.ts';
import { launchApp } from '../harness/phone.tsx';

const server = setUpServer();

async function openPremiumScreen() {
  const member = await server.createMember();
  const phone = await launchApp(server, member);
  await phone.press('You');
  await phone.press(/^Premium/);
  await phone.findByText('$29.99 every 3 months · Save 33%');
  return { member, phone, paymentProvider: phone.services.paymentProvider };
}

function listEntitlements() {
  return server.query('select plan from entitlements');
}

/** The store charges the member while the server is unreachable. */
async function interruptPurchase() {
  const { phone, paymentProvider } = await openPremiumScreen();
  phone.services.network.setServerReachable(false);
  await phone.press('Subscribe');
  await phone.findByText(/We couldn't confirm your purchase yet/);
  return { phone, paymentProvider };
}

test('a member subscribes to the selected plan', async () => {
  const { phone } = await openPremiumScreen();

  await phone.press('Quarterly');
  await phone.press('Subscribe');

  expect(await phone.findByText(/^Renews on /)).toBeOnTheScreen();
  expect(await listEntitlements()).toEqual([{ plan: 'quarterly' }]);
});

test("cancelling opens the store's subscription page", async () => {
  const { phone, paymentProvider } = await openPremiumScreen();
  const cancelSubscription = jest.spyOn(paymentProvider, 'cancelSubscription');
  await phone.press('Subscribe');

  await phone.press('Cancel subscription');

  await waitFor(() => expect(cancelSubscription).toHaveBeenCalledWith('premium_monthly'));
});

test.each([
  ['declined', /The payment didn't go through/],
  ['timed_out', /The store didn't answer in time/],
] as const)('the outcome %s changes nothing and offers a retry', async (outcome, message) => {
  const { phone, paymentProvider } = await openPremiumScreen();
  paymentProvider.setOutcome(outcome);

  await phone.press('Subscribe');
  await phone.findByText(message);
  expect(await listEntitlements()).toEqual([]);

  paymentProvider.setOutcome('purchased');
  await phone.press('Try again');
  expect(await phone.findByText('You have Premium')).toBeOnTheScreen();
});

test('a pending payment starts premium once it is approved', async () => {
  const { phone, paymentProvider } = await openPremiumScreen();
  paymentProvider.setOutcome('pending');
  await phone.press('Subscribe');
  await phone.findByText(/Your payment is waiting for approval/);

  await act(paymentProvider.approvePendingPurchases);

  expect(await phone.findByText('You have Premium')).toBeOnTheScreen();
});

test('an interrupted purchase stays unfinished, and completes at the next start', async () => {
  const { phone, paymentProvider } = await interruptPurchase();
  expect(paymentProvider.purchases).toMatchObject([{ isFinished: false }]);

  phone.services.network.setServerReachable(true);
  await phone.restartApp();

  await waitFor(() => expect(paymentProvider.purchases).toMatchObject([{ isFinished: true }]));
  expect(await listEntitlements()).toEqual([{ plan: 'monthly' }]);
});

test('retrying an unconfirmed purchase does not charge again', async () => {
  const { phone, paymentProvider } = await interruptPurchase();

  phone.services.network.setServerReachable(true);
  await phone.press('Try again');

  await phone.findByText('You have Premium');
  expect(paymentProvider.purchases).toHaveLength(1);
});

test('restoring recovers a purchase made on another phone', async () => {
  const { member, phone, paymentProvider } = await openPremiumScreen();
  paymentProvider.addRestorablePurchase({ productId: 'premium_monthly', userId: member.id });

  await phone.press('Restore purchases');

  expect(await phone.findByText('You have Premium')).toBeOnTheScreen();
});

test("restoring another account's purchase is refused with an explanation", async () => {
  const { phone, paymentProvider } = await openPremiumScreen();
  const owner = await server.createMember();
  paymentProvider.addRestorablePurchase({ productId: 'premium_monthly', userId: owner.id });

  await phone.press('Restore purchases');

  expect(await phone.findByText(/belongs to another account/)).toBeOnTheScreen();
});

test('without a configured store, the Premium screen explains and sells nothing', async () => {
  const services = createFakeServices(server);
  const config = await (await fetch(`${server.url}/v1/config`)).json();
  services.network.fetch = async (request, options) =>
    request.url.endsWith('/v1/config')
      ? Response.json({ ...config, storePlatforms: [] })
      : fetch(request, options);
  services.deepLinks = {
    prefixes: ['overlap://'],
    getInitialUrl: async () => 'overlap://premium',
    subscribeToUrls: () => () => {},
  };

  const phone = await launchApp(server, await server.createMember(), services);

  expect(await phone.findByText("Premium can't be bought on this phone yet.")).toBeOnTheScreen();
  expect(phone.queryByText('Subscribe')).not.toBeOnTheScreen();
});
