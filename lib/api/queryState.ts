/** The part of a `useQuery` result that screens render from. */
export interface QueryState<Data> {
  data: Data | undefined;
  dataUpdatedAt: number;
  error: Error | null;
  isFetching: boolean;
  /** False while `data` is older than the screen, as when it came from the device. */
  isFetchedAfterMount?: boolean;
  isFetchingNextPage?: boolean;
  refetch: () => Promise<unknown>;
}
