import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { vtcEndpoints } from "@traslia/shared/contract/vtc";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary } from "@/components/feedback";
import { Screen } from "@/components/ui";
import { useServiceLabels } from "@/hooks/use-service-labels";
import { combineQueries } from "@/services/api/combine-queries";
import { useApiQuery } from "@/services/api/queries";
import { VtcCommunicationView } from "../components/vtc-communication-view";

type Props = { id: string };

export function ServiceVtcScreen({ id }: Props): ReactNode {
  const { t } = useTranslation();
  const { describeTrip } = useServiceLabels();
  const query = combineQueries({
    service: useApiQuery(serviceEndpoints.get, { params: { id } }),
    communication: useApiQuery(vtcEndpoints.get, { params: { id } }),
  });
  return (
    <Screen title={t("vtc.communication")} subtitle={query.data && describeTrip(query.data.service)}>
      <QueryBoundary query={query}>{(data) => <VtcCommunicationView {...data} />}</QueryBoundary>
    </Screen>
  );
}
