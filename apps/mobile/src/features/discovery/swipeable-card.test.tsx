import { act, render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { SwipeableCard } from './swipeable-card.tsx';

/** Drags the card, and returns the kinds of the swipes that it reports. */
async function dragCard(
  drag: { translationX: number; velocityX: number },
  outcome: 'end' | 'cancel' = 'end',
) {
  const onSwipe = jest.fn();
  await render(
    <GestureHandlerRootView>
      <SwipeableCard exitKind={undefined} isTopCard onSwipe={onSwipe}>
        {null}
      </SwipeableCard>
    </GestureHandlerRootView>,
  );
  const gesture = createGestureController('top-card');
  await act(() => {
    gesture.begin();
    gesture.activate();
    gesture.update(drag);
    gesture[outcome](drag);
  });
  return onSwipe.mock.calls.flat();
}

test('a long drag to the right likes', async () => {
  expect(await dragCard({ translationX: 150, velocityX: 0 })).toEqual(['like']);
});

test('a long drag to the left passes', async () => {
  expect(await dragCard({ translationX: -150, velocityX: 0 })).toEqual(['pass']);
});

test('a short, fast drag swipes', async () => {
  expect(await dragCard({ translationX: 40, velocityX: 1000 })).toEqual(['like']);
});

test('a short, slow drag does not swipe', async () => {
  expect(await dragCard({ translationX: 80, velocityX: 100 })).toEqual([]);
});

test('a drag that is released in the opposite direction does not swipe', async () => {
  expect(await dragCard({ translationX: 150, velocityX: -3000 })).toEqual([]);
});

test('a drag that the system cancels does not swipe', async () => {
  expect(await dragCard({ translationX: 150, velocityX: 0 }, 'cancel')).toEqual([]);
});
