import type { UseQueryResult } from '@tanstack/react-query';

import { useCloseScreen } from '@shared/navigation';

/** Returns the item that the calling screen shows, and closes the screen once the list omits it. */
export function useListItem<Item>(
  query: UseQueryResult<Item[]>,
  isMatch: (item: Item) => boolean,
): Item | undefined {
  const item = query.data?.find(isMatch);
  useCloseScreen(item === undefined && query.isSuccess && !query.isFetching);
  return item;
}
