import type { TransferRequest } from "@traslia/shared/contract/transfer-requests";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { joinParts, Notice } from "@/components/ui";
import { useFormatter } from "@/services/i18n/use-formatter";

type Props = { request: TransferRequest };

/** The office's latest decision. A plain acceptance is already evident from the state. */
export function AnswerNotice({ request: { answerKind, answerReason, answeredAt } }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  if (!answerKind || !answeredAt || answerKind === "accepted") return null;

  const title = t(`requests.answers.${answerKind}`);
  return answerReason ? (
    <Notice tone="error" message={`${title}: ${answerReason}`} />
  ) : (
    <Notice tone="neutral" message={joinParts(title, formatDateTime(answeredAt))} />
  );
}
