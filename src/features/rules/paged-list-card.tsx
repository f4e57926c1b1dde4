import { type ReactElement, useState } from 'react';

import { Button } from '../../shared/components/button';
import { ListCard } from '../../shared/components/card';

const FIRST_PAGE_SIZE = 6;
const PAGE_SIZE = 20;

interface PagedListCardProps<Item> {
  items: readonly Item[];
  /** Must set the element's key. */
  renderItem: (item: Item) => ReactElement;
}

/** Mounts a long list a page at a time, so that what follows it stays within reach. */
export function PagedListCard<Item>({ items, renderItem }: PagedListCardProps<Item>): ReactElement {
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  const nextCount = Math.min(PAGE_SIZE, items.length - visibleCount);
  return (
    <ListCard>
      {items.slice(0, visibleCount).map(renderItem)}
      {nextCount > 0 && (
        <Button
          variant="link"
          label={`Show ${nextCount} more`}
          onPress={() => setVisibleCount(visibleCount + nextCount)}
        />
      )}
    </ListCard>
  );
}
