import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, Screen } from "@/components/ui";
import type { OwnService } from "@/services/outbox/apply-entries";
import { createServiceScreen } from "../create-service-screen";
import { RouteSheetView } from "../route-sheet/route-sheet-view";
import { isRouteSheetValid } from "../service-predicates";

type Props = { service: OwnService };

function ServiceRouteSheet({ service }: Props): ReactNode {
  const { t } = useTranslation();
  if (service.routeSheet && isRouteSheetValid(service)) return <RouteSheetView sheet={service.routeSheet} />;
  return (
    <Screen title={t("routeSheet.title")}>
      <EmptyState icon="qr-code-outline" title={t("routeSheet.voidTitle")} message={t("routeSheet.voidMessage")} />
    </Screen>
  );
}

export const ServiceRouteSheetScreen = createServiceScreen(ServiceRouteSheet);
