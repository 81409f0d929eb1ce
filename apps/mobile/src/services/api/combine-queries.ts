export type QueryState<Data> = {
  data: Data | undefined;
  error: Error | null;
  dataUpdatedAt: number;
  refetch: () => unknown;
};

type CombinedData<Queries> = {
  [Key in keyof Queries]: Queries[Key] extends { data: infer Data } ? Exclude<Data, undefined> : never;
};

/** One state for several queries, with data once all of them have some. */
export function combineQueries<Queries extends Record<string, QueryState<unknown>>>(
  queries: Queries,
): QueryState<CombinedData<Queries>> {
  const states = Object.values(queries);
  const entries = Object.entries(queries).map(([key, { data }]) => [key, data]);
  return {
    data: states.every(({ data }) => data !== undefined)
      ? (Object.fromEntries(entries) as CombinedData<Queries>)
      : undefined,
    error: states.find(({ error }) => error)?.error ?? null,
    dataUpdatedAt: Math.min(...states.map((state) => state.dataUpdatedAt)),
    refetch: () => states.map((state) => state.refetch()),
  };
}
