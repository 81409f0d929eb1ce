import { transferRequestEndpoints } from "@traslia/shared/contract/transfer-request-endpoints";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary } from "@/components/feedback";
import { OfficeContactCard } from "@/components/office-contact-card";
import { Screen } from "@/components/ui";
import { useApiQuery } from "@/services/api/queries";
import { AmendmentCard } from "../detail/amendment-card";
import { AnswerNotice } from "../detail/answer-notice";
import { BookingCard } from "../detail/booking-card";
import { TrackingCard } from "../detail/tracking-card";
import { useAudience } from "../hooks/use-audience";
import { useDismissAnswerAlert } from "../hooks/use-dismiss-answer-alert";
import { OfficeActions } from "../office/office-actions";
import { PartnerActions } from "../partner/partner-actions";

type Props = { id: string };

export function RequestScreen({ id }: Props): ReactNode {
  const { t } = useTranslation();
  const audience = useAudience();
  const isOffice = audience === "office";
  const query = useApiQuery(transferRequestEndpoints.get, { params: { id } });
  useDismissAnswerAlert(id);

  return (
    <Screen
      title={t(`requests.${audience}.request`)}
      subtitle={query.data?.[isOffice ? "agencyName" : "passengerName"]}
    >
      <QueryBoundary query={query}>
        {(request) => (
          <>
            {request.amendment ? (
              <AmendmentCard request={request} amendment={request.amendment} />
            ) : (
              <AnswerNotice request={request} />
            )}
            <TrackingCard request={request} />
            {isOffice ? <OfficeActions request={request} /> : <PartnerActions request={request} />}
            <BookingCard request={request} />
            {!isOffice && <OfficeContactCard />}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
