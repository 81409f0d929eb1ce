import type { Service } from "@traslia/shared/contract/services";
import { checkAssignment, type AssignmentContext } from "@traslia/shared/domain/assignment/check-assignment";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ServiceStateBadge, StatusBadge } from "@/components/ui";
import { IssueBadge } from "@/features/assignment";
import { VtcBadge } from "@/features/vtc";

type Props = { service: Service; context: AssignmentContext };

export function ServiceBadges({ service, context }: Props): ReactNode {
  const { t } = useTranslation();
  const isDeclined = service.state === "draft" && service.declineReason !== null;
  return (
    <>
      {isDeclined ? (
        <StatusBadge tone="error" label={t("services.declined")} />
      ) : (
        <ServiceStateBadge state={service.state} outcome={service.outcome} />
      )}
      <IssueBadge issues={checkAssignment(service, context)} />
      <VtcBadge isWarningOnly service={service} />
    </>
  );
}
