import type { ReactNode } from "react";
import { QueryBoundary } from "@/components/feedback";
import { Spinner } from "@/components/ui";
import type { OwnService } from "@/services/outbox/apply-entries";
import { useOwnServices } from "../hooks/use-own-services";
import { OutboxBanner } from "../outbox/outbox-banner";

type Props = { children: (services: OwnService[]) => ReactNode };

/** Once the device holds a schedule, a connection failure is one line above it instead of an error panel. */
export function ScheduleBoundary({ children }: Props): ReactNode {
  const query = useOwnServices();
  if (!query.data) return query.error ? <QueryBoundary query={query}>{children}</QueryBoundary> : <Spinner />;
  return (
    <>
      <OutboxBanner query={query} />
      {children(query.data)}
    </>
  );
}
