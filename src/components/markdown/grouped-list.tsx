import { type ComponentType, memo, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

export interface GroupedItemProps<Item, Shared = undefined> {
  item: Item;
  index: number;
  shared: Shared;
}

interface GroupedListProps<Item, Shared> {
  items: Item[];
  /** A memoized component. */
  ItemComponent: ComponentType<GroupedItemProps<Item, Shared>>;
  /** Passed to every item, and compared by identity. */
  shared: Shared;
  /** Applied to every group, so a `gap` separates all items equally. */
  groupStyle?: StyleProp<ViewStyle>;
  /** Replaces the view around each run of `GROUP_SIZE` items. */
  LeafComponent?: ComponentType<{ children: ReactNode }>;
}

interface GroupProps<Item, Shared> extends GroupedListProps<Item, Shared> {
  startIndex: number;
  capacity: number;
}

export const GROUP_SIZE = 16;

/**
 * Renders `items` as a tree of memoized groups. When the last item changes, React and Yoga visit
 * its siblings and its groups' siblings instead of every item.
 */
export function GroupedList<Item, Shared>(props: GroupedListProps<Item, Shared>): ReactNode {
  return renderGroups(props, 0, props.items.length, GROUP_SIZE * GROUP_SIZE);
}

function renderGroups<Item, Shared>(
  props: GroupedListProps<Item, Shared>,
  startIndex: number,
  endIndex: number,
  capacity: number,
): ReactNode {
  const groups: ReactNode[] = [];
  for (let index = startIndex; index < endIndex; index += capacity) {
    groups.push(<MemoizedGroup key={index} {...props} capacity={capacity} startIndex={index} />);
  }
  return groups;
}

function Group<Item, Shared>(props: GroupProps<Item, Shared>): ReactNode {
  const { items, ItemComponent, LeafComponent, shared, groupStyle, startIndex, capacity } = props;
  const endIndex = Math.min(startIndex + capacity, items.length);
  if (capacity > GROUP_SIZE) {
    return <View style={groupStyle}>{renderGroups(props, startIndex, endIndex, GROUP_SIZE)}</View>;
  }

  const children = items
    .slice(startIndex, endIndex)
    .map((item, offset) => (
      <ItemComponent key={offset} index={startIndex + offset} item={item} shared={shared} />
    ));
  if (LeafComponent) return <LeafComponent>{children}</LeafComponent>;
  return <View style={groupStyle}>{children}</View>;
}

function isSameGroup<Item, Shared>(
  previous: GroupProps<Item, Shared>,
  next: GroupProps<Item, Shared>,
): boolean {
  if (previous.shared !== next.shared || previous.groupStyle !== next.groupStyle) return false;
  const { items, startIndex, capacity } = next;
  const previousItems = previous.items;
  const endIndex = Math.min(startIndex + capacity, Math.max(items.length, previousItems.length));
  for (let index = endIndex - 1; index >= startIndex; index--) {
    if (items[index] !== previousItems[index]) return false;
  }
  return true;
}

// `memo` drops a component's type parameters.
const MemoizedGroup = memo(Group, isSameGroup) as typeof Group;
