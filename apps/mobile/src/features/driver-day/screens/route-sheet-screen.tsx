import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, Screen } from "@/components/ui";
import { useNowMs } from "@/hooks/use-now";
import { ScheduleBoundary } from "../components/schedule-boundary";
import { ServiceSelect } from "../components/service-select";
import { useOwnServices } from "../hooks/use-own-services";
import { RouteSheetView } from "../route-sheet/route-sheet-view";
import { findCurrentService } from "../select-services";
import { isRouteSheetValid } from "../service-predicates";

/** Opens on the current service, so that a roadside check takes one tap. */
export function RouteSheetScreen(): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const [selectedId, setSelectedId] = useState<string>();
  const services = (useOwnServices().data ?? []).filter(isRouteSheetValid);
  const service =
    services.find(({ id }) => id === selectedId) ?? findCurrentService(services, nowMs) ?? services.at(-1);

  if (service?.routeSheet) {
    return (
      <RouteSheetView sheet={service.routeSheet}>
        {services.length > 1 && <ServiceSelect services={services} value={service.id} onChange={setSelectedId} />}
      </RouteSheetView>
    );
  }
  return (
    <Screen title={t("routeSheet.title")}>
      <ScheduleBoundary>
        {() => (
          <EmptyState
            icon="qr-code-outline"
            title={t("routeSheet.emptyTitle")}
            message={t("routeSheet.emptyMessage")}
          />
        )}
      </ScheduleBoundary>
    </Screen>
  );
}
