import type { ComponentType, ReactNode } from "react";
import { QueryBoundary } from "@/components/feedback";
import { Screen } from "@/components/ui";
import type { OwnService } from "@/services/outbox/apply-entries";
import { useScreenFrame } from "@/theme/screen-frame";
import { useOwnService } from "./hooks/use-own-services";

/** A screen that renders `Content` once the service with the URL's `id` is available. */
export function createServiceScreen(Content: ComponentType<{ service: OwnService }>): ComponentType<{ id: string }> {
  return function ServiceScreen({ id }): ReactNode {
    const { title } = useScreenFrame();
    const query = useOwnService(id);
    if (query.data) return <Content key={id} service={query.data} />;
    return (
      <Screen title={title}>
        <QueryBoundary query={query}>{() => null}</QueryBoundary>
      </Screen>
    );
  };
}
