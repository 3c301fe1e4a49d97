const MAX_CLICK_DISTANCE = 12;

/** On a phone, a drag cancels the press under it. A browser would still dispatch the click. */
export function cancelDragClicks(): void {
  let startX = 0;
  const recordStart = (event: PointerEvent): void => {
    startX = event.clientX;
  };
  const cancelIfDragged = (event: MouseEvent): void => {
    // A click from the keyboard has `detail` 0 and no position.
    if (event.detail > 0 && Math.abs(event.clientX - startX) > MAX_CLICK_DISTANCE) {
      event.stopPropagation();
    }
  };
  addEventListener('pointerdown', recordStart, { capture: true });
  addEventListener('click', cancelIfDragged, { capture: true });
}
