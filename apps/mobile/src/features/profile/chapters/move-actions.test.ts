import { listMoveActions } from './move-actions.ts';

const LABELS = { first: 'first', previous: 'previous', next: 'next' };

test.each([
  ['a', { next: 'bacd' }],
  ['c', { first: 'cabd', previous: 'acbd', next: 'abdc' }],
  ['d', { first: 'dabc', previous: 'abdc' }],
])('item %s of abcd has the moves %j', (item, expectedOrders) => {
  const orders: string[] = [];
  const actions = listMoveActions(['a', 'b', 'c', 'd'], item, LABELS, (items) =>
    orders.push(items.join('')),
  );

  actions.forEach((action) => action.onPress());

  expect(actions.map((action) => action.label)).toEqual(Object.keys(expectedOrders));
  expect(orders).toEqual(Object.values(expectedOrders));
});
