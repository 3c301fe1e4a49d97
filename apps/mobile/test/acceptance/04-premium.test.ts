import { act, waitFor } from '@testing-library/react-native';
import { setUpServer } from '../harness/acceptance-server.ts';
import { launchApp } from '../harness/phone.tsx';
import { sendSwipeByApi } from '../support/discovery.ts';
import { createServicesWithConfig } from '../support/network.ts';

const server = setUpServer();

/** Spends a free member's daily Super Like, and presses Super Like on the next card. */
async function exceedSuperLikeLimit() {
  const member = await server.createMember();
  const firstRecipient = await server.createMember();
  await server.createMember({ name: 'Cleo' });
  await sendSwipeByApi(server, member, firstRecipient, 'super_like');
  const phone = await launchApp(server, member);
  await phone.press('Super Like');
  return phone;
}

function listSuperLikes() {
  return server.query("select from swipes where kind = 'super_like'");
}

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

test('a second Super Like in a day opens the paywall with the reset time', async () => {
  const phone = await exceedSuperLikeLimit();

  expect(await phone.findByText("You've used today's Super Like")).toBeOnTheScreen();
  expect(phone.getByText(/^Your limit resets at \d/)).toBeOnTheScreen();
});

test('the interrupted Super Like succeeds after a purchase', async () => {
  const phone = await exceedSuperLikeLimit();

  await phone.press('Subscribe');

  await waitFor(async () => expect(await listSuperLikes()).toHaveLength(2));
  expect(await phone.findByText(/No one new nearby/)).toBeOnTheScreen();
});

test('closing the paywall keeps the card for another action', async () => {
  const phone = await exceedSuperLikeLimit();

  await phone.press('Close');
  await phone.press('Like');

  await waitFor(async () =>
    expect(await server.query('select kind from swipes order by created_at')).toEqual([
      { kind: 'super_like' },
      { kind: 'like' },
    ]),
  );
});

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

test('without a configured store, the Premium screen explains and sells nothing', async () => {
  const services = await createServicesWithConfig(server, { storePlatforms: [] });
  services.deepLinks = {
    prefixes: ['overlap://'],
    getInitialUrl: async () => 'overlap://premium',
    subscribeToUrls: () => () => {},
  };

  const phone = await launchApp(server, await server.createMember(), services);

  expect(await phone.findByText("Premium can't be bought on this phone yet.")).toBeOnTheScreen();
  expect(phone.queryByText('Subscribe')).not.toBeOnTheScreen();
});
