import type { ComponentType, ReactNode } from "react";
import { ScreenQueryBoundary } from "@/components/feedback";
import type { OwnService } from "@/services/outbox/apply-entries";
import { useOwnService } from "./hooks/use-own-services";

/** A screen that renders `Content` once the service with the URL's `id` is available. */
export function createServiceScreen(Content: ComponentType<{ service: OwnService }>): ComponentType<{ id: string }> {
  return function ServiceScreen({ id }): ReactNode {
    return (
      <ScreenQueryBoundary query={useOwnService(id)}>
        {(service) => <Content key={id} service={service} />}
      </ScreenQueryBoundary>
    );
  };
}
