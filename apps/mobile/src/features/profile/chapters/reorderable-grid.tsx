import type { ReactElement } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';
import { useServices } from '../../../platform/services.ts';

export type AnimatedScrollViewRef = AnimatedRef<KeyboardAwareScrollViewRef>;

interface ReorderableGridProps<Item> {
  items: Item[];
  columnCount: number;
  /** How long a `Sortable.Handle` must be held before a drag starts. */
  dragDelayMs: number;
  /** Scrolls when an item is dragged to the edge of the screen. */
  scrollViewRef: AnimatedScrollViewRef;
  renderItem: SortableGridRenderItem<Item>;
  onReorder: (items: Item[]) => void;
}

export function ReorderableGrid<Item extends string | { key: string }>(
  props: ReorderableGridProps<Item>,
): ReactElement {
  const { device } = useServices();
  return (
    <Sortable.Grid
      data={props.items}
      renderItem={props.renderItem}
      columns={props.columnCount}
      columnGap={8}
      rowGap={8}
      customHandle
      dragActivationDelay={props.dragDelayMs}
      activeItemScale={1.03}
      enableActiveItemSnap={false}
      itemEntering={null}
      itemExiting={null}
      overDrag="vertical"
      scrollableRef={props.scrollViewRef}
      onDragStart={() => device.playHaptic('impact')}
      onOrderChange={() => device.playHaptic('selection')}
      onDragEnd={({ data, fromIndex, toIndex }) => {
        if (fromIndex !== toIndex) {
          props.onReorder(data);
        }
      }}
    />
  );
}
