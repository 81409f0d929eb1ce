import type { TransferRequest } from "@traslia/shared/contract/transfer-requests";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FieldRow } from "@/components/form";
import { Button } from "@/components/ui";
import { ReasonDialog } from "../components/reason-dialog";
import { AcceptAmendmentDialog } from "./accept-amendment-dialog";
import { AcceptDialog } from "./accept-dialog";

type Props = { request: TransferRequest };

export function DecisionButtons({ request }: Props): ReactNode {
  const { t } = useTranslation();
  const [decision, setDecision] = useState<"accept" | "decline">();
  const { amendment, service } = request;
  const dialogProps = { request, onDismiss: () => setDecision(undefined) };
  return (
    <>
      <FieldRow>
        <Button
          icon="close-circle-outline"
          label={t("requests.declineButton")}
          onPress={() => setDecision("decline")}
        />
        <Button
          variant="primary"
          icon="checkmark"
          label={t("requests.acceptButton")}
          onPress={() => setDecision("accept")}
        />
      </FieldRow>
      {decision === "decline" && <ReasonDialog {...dialogProps} action={amendment ? "declineAmendment" : "decline"} />}
      {decision === "accept" &&
        (amendment && service ? (
          <AcceptAmendmentDialog {...dialogProps} kind={amendment.kind} service={service} />
        ) : (
          <AcceptDialog {...dialogProps} />
        ))}
    </>
  );
}
