import type { TransferRequest } from "@traslia/shared/contract/transfer-requests";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusBadge } from "@/components/ui";

const TONE_BY_STATE = {
  pending: "warning",
  change: "warning",
  cancellation: "warning",
  accepted: "pending",
  booked: "pending",
  confirmed: "confirmed",
  en_route: "active",
  arrived: "active",
  on_board: "active",
  completed: "success",
  no_show: "error",
  declined: "error",
  withdrawn: "neutral",
  cancelled: "neutral",
} as const;

type Props = { request: Pick<TransferRequest, "state" | "service" | "amendment"> };

export function RequestStateBadge({ request }: Props): ReactNode {
  const { t } = useTranslation();
  const state = request.amendment?.kind ?? request.service?.stage ?? request.state;
  return <StatusBadge tone={TONE_BY_STATE[state]} label={t(`requests.states.${state}`)} />;
}
