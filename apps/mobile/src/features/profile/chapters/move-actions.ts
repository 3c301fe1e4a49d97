import type { Menu } from '../../../platform/dialogs.ts';

interface MoveLabels {
  first: string;
  previous: string;
  next: string;
}

function moveItem<Item>(items: Item[], item: Item, targetIndex: number): Item[] {
  const otherItems = items.filter((other) => other !== item);
  return [...otherItems.slice(0, targetIndex), item, ...otherItems.slice(targetIndex)];
}

/** Lists the menu items that move `item` without a drag. */
export function listMoveActions<Item>(
  items: Item[],
  item: Item,
  labels: MoveLabels,
  onReorder: (items: Item[]) => void,
): Menu['items'] {
  const index = items.indexOf(item);
  return [
    { label: labels.first, targetIndex: 0 },
    { label: labels.previous, targetIndex: index - 1 },
    { label: labels.next, targetIndex: index + 1 },
  ]
    .filter(({ targetIndex }) => targetIndex !== index && items[targetIndex] !== undefined)
    .map(({ label, targetIndex }) => ({
      label,
      onPress: () => onReorder(moveItem(items, item, targetIndex)),
    }));
}
