import type { ReactNode } from 'react';

import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { showFailure } from '@/components/ui/toast';

import { SheetLayout } from './sheet-layout';
import { showSheet } from './sheet-queue';

export interface MenuItem extends Omit<ListRowProps, 'onPress'> {
  /** Needed only where two items can have the same title. */
  id?: string;
  /** Runs after the menu has closed, so it can open another sheet. A rejection is shown. */
  onSelect: () => unknown;
}

interface Menu {
  title?: string;
  subtitle?: string;
  items: MenuItem[];
}

interface MenuSheetProps extends Menu {
  onItemPress: (item: MenuItem) => void;
}

export function MenuSheet({ title, subtitle, items, onItemPress }: MenuSheetProps): ReactNode {
  return (
    <SheetLayout isList subtitle={subtitle} title={title}>
      {items.map((item) => (
        <ListRow key={item.id ?? item.title} {...item} onPress={() => onItemPress(item)} />
      ))}
    </SheetLayout>
  );
}

export function showMenu(menu: Menu): void {
  showSheet<MenuItem>((close) => <MenuSheet {...menu} onItemPress={close} />)
    .then((item) => item?.onSelect())
    .catch(showFailure);
}
