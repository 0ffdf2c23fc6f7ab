import type { InfiniteData } from '@tanstack/react-query';
import { INPUT_LIMITS } from '@tendline/clinical-rules';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Options that make `useInfiniteQuery` follow the API's cursors and return one flat array. */
export function getPagingOptions<Item>(fetchPage: (cursor: string | undefined) => Promise<Page<Item>>) {
  return {
    initialPageParam: null,
    queryFn: ({ pageParam }: { pageParam: string | null }) => fetchPage(pageParam ?? undefined),
    getNextPageParam: (lastPage: Page<Item>) => lastPage.nextCursor,
    select: flattenPages<Item>,
  };
}

function flattenPages<Item>(data: InfiniteData<Page<Item>, string | null>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** For lists that a screen needs whole, such as the options of a picker. */
export async function fetchAllPages<Item>(
  fetchPage: (query: { cursor: string | undefined; limit: number }) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ cursor, limit: INPUT_LIMITS.pageSize });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
