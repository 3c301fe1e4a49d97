import { createMember } from '../../../test/factories.ts';
import { deleteUserRow, setUserStatus } from '../../../test/features/accounts.ts';
import { isPremium, setUpBillingServer } from '../../../test/features/billing.ts';
import { LATER_EXPIRES_AT, QUARTERLY_PLAN } from '../../../test/stores/subscription-records.ts';

const { server, appStore, googlePlay } = await setUpBillingServer();
const stores = [appStore, googlePlay];

function rebindPurchase(subscriptionId: string, userId: string) {
  googlePlay.setResponseOverrides(subscriptionId, {
    externalAccountIdentifiers: { obfuscatedExternalAccountId: userId },
  });
}

test.each(stores)('$name: a purchase bound to another member is refused', async (store) => {
  const buyer = await createMember(server);
  const claimant = await createMember(server);
  const purchase = await store.createPurchase({ userId: buyer.id });

  const response = await store.submitPurchase(claimant, purchase);

  expect(response.json().code).toBe('purchase_in_use');
  expect(await isPremium(claimant)).toBe(false);
});

test.each(stores)('$name: an unbound purchase stays with its first claimant', async (store) => {
  const { member, purchaseToken } = await store.createSubscriber({ isBound: false });
  const secondClaimant = await createMember(server);

  await store.submitPurchase(secondClaimant, { purchaseToken });

  expect([await isPremium(member), await isPremium(secondClaimant)]).toEqual([true, false]);
});

test.each(stores)(
  '$name: concurrent claims of an unbound purchase serve one member',
  async (store) => {
    const claimants = await Promise.all(Array.from({ length: 8 }, () => createMember(server)));
    const purchase = await store.createPurchase({ userId: undefined });

    const responses = await Promise.all(
      claimants.map((claimant) => store.submitPurchase(claimant, purchase)),
    );

    expect(responses.filter((response) => response.statusCode === 409)).toHaveLength(7);
    expect((await Promise.all(claimants.map(isPremium))).filter(Boolean)).toHaveLength(1);
  },
);

test.each(stores)('$name: a purged account releases its purchase', async (store) => {
  const { member, purchaseToken } = await store.createSubscriber();
  await deleteUserRow(server, member);

  const response = await store.submitPurchase(await createMember(server), { purchaseToken });

  expect(response.json().isPremium).toBe(true);
});

test.each(stores)(
  '$name: a purchase moves from an account that is being deleted',
  async (store) => {
    const { member, purchaseToken, subscriptionId } = await store.createSubscriber();
    await setUserStatus(server, member, 'deleting');
    const newMember = await createMember(server);

    await store.submitPurchase(newMember, { purchaseToken });
    await store.sendNotification(subscriptionId);

    const activeEntitlements = await server.database
      .selectFrom('entitlements')
      .select('userId')
      .where('state', '=', 'active')
      .execute();
    expect(activeEntitlements).toEqual([{ userId: newMember.id }]);
  },
);

test('an account identifier that is not a UUID counts as absent', async () => {
  const purchase = await googlePlay.createPurchase({ userId: 'not-a-uuid' });

  const response = await googlePlay.submitPurchase(await createMember(server), purchase);

  expect(response.json().isPremium).toBe(true);
});

test('a change of the bound userId moves premium to that member', async () => {
  const { member, subscriptionId } = await googlePlay.createSubscriber();
  const newOwner = await createMember(server);
  rebindPurchase(subscriptionId, newOwner.id);

  await googlePlay.sendNotification(subscriptionId);

  expect([await isPremium(member), await isPremium(newOwner)]).toEqual([false, true]);
});

test('a replaced subscription grants nothing, even if the store reports it as active', async () => {
  const { member, subscriptionId, purchaseToken } = await googlePlay.createSubscriber();
  const newOwner = await createMember(server);
  const replacement = await googlePlay.changePlan(subscriptionId, QUARTERLY_PLAN);
  rebindPurchase(replacement.subscriptionId, newOwner.id);
  await googlePlay.submitPurchase(newOwner, replacement);
  googlePlay.updateSubscription(subscriptionId, { type: 'renewal', expiresAt: LATER_EXPIRES_AT });

  await googlePlay.submitPurchase(member, { purchaseToken });

  expect([await isPremium(member), await isPremium(newOwner)]).toEqual([false, true]);
});

test('an unbound replacement belongs to the owner of the replaced subscription', async () => {
  const { subscriptionId } = await googlePlay.createSubscriber({ isBound: false });
  const replacement = await googlePlay.changePlan(subscriptionId, QUARTERLY_PLAN);

  const response = await googlePlay.submitPurchase(await createMember(server), replacement);

  expect(response.json().code).toBe('purchase_in_use');
});
