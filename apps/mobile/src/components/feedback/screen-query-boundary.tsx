import type { ReactNode } from "react";
import type { QueryState } from "@/services/api/combine-queries";
import { useScreenFrame } from "@/theme/screen-frame";
import { Screen } from "../ui";
import { QueryBoundary } from "./query-boundary";

type Props<Data> = { query: QueryState<Data>; children: (data: Data) => ReactNode };

/** A `QueryBoundary` for `children` that render their own `Screen`, such as a form that needs its initial values. */
export function ScreenQueryBoundary<Data>({ query, children }: Props<Data>): ReactNode {
  const { title } = useScreenFrame();
  if (query.data !== undefined) return children(query.data);

  return (
    <Screen title={title}>
      <QueryBoundary query={query}>{children}</QueryBoundary>
    </Screen>
  );
}
