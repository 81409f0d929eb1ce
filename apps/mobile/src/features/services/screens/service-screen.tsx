import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary } from "@/components/feedback";
import { Button, Screen } from "@/components/ui";
import { ServiceReviews } from "@/features/action-reviews";
import { TrackCard } from "@/features/fleet-map";
import { VtcCard } from "@/features/vtc";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useApiQuery } from "@/services/api/queries";
import { AssignmentCard } from "../detail/assignment-card";
import { BookingCard } from "../detail/booking-card";
import { CopyActions } from "../detail/copy-actions";
import { HistoryCard } from "../detail/history-card";
import { ServiceActions } from "../detail/service-actions";
import { TripCard } from "../detail/trip-card";
import { ProgressActions } from "../progress/progress-actions";
import { ProgressCard } from "../progress/progress-card";
import { RecordsCard } from "../progress/records-card";

type Props = { id: string };

export function ServiceScreen({ id }: Props): ReactNode {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const query = useApiQuery(serviceEndpoints.get, { params: { id } });

  return (
    <Screen
      title={t("services.service")}
      subtitle={query.data?.contractNumber}
      actions={
        query.data && (
          <Button icon="create-outline" label={t("common.edit")} onPress={() => openScreen("ServiceEditor", { id })} />
        )
      }
    >
      <QueryBoundary query={query}>
        {(service) => (
          <>
            <ServiceReviews serviceId={id} />
            <TripCard service={service} />
            <AssignmentCard service={service} />
            <VtcCard service={service} />
            <ProgressCard service={service} />
            <RecordsCard service={service} />
            <BookingCard service={service} />
            <ProgressActions service={service} />
            <CopyActions service={service} />
            <ServiceActions service={service} />
            {service.state === "closed" && <TrackCard serviceId={id} />}
            <HistoryCard serviceId={id} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
