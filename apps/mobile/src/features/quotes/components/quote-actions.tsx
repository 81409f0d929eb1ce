import { clientEndpoints } from "@traslia/shared/contract/clients";
import { quoteEndpoints, type Quote } from "@traslia/shared/contract/quotes";
import { isQuoteActionAllowed } from "@traslia/shared/domain/quotes/quote-states";
import { randomUUID } from "expo-crypto";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { OpenFileButton } from "@/components/files";
import { FieldRow } from "@/components/form";
import { DeleteRecordButton } from "@/components/records";
import { Button } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { mutateApi } from "@/services/api/call-api";
import { useApiQuery } from "@/services/api/queries";
import { showToast } from "@/store/feedback-store";
import { SendQuoteDialog } from "./send-quote-dialog";

type Props = { quote: Quote };

export function QuoteActions({ quote }: Props): ReactNode {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const [isSending, setSending] = useState(false);
  const { data: client } = useApiQuery(clientEndpoints.get, { params: { id: quote.clientId } });
  const { state, serviceId } = quote;
  const params = { id: quote.id };

  async function answerQuote(answer: "accept" | "reject"): Promise<void> {
    await mutateApi(quoteEndpoints[answer], { params, body: { id: randomUUID() } });
    showToast(t(`quotes.answerToasts.${answer}`));
  }

  const acceptance = useAction(() => answerQuote("accept"));
  const rejection = useAction(() => answerQuote("reject"));

  return (
    <>
      {serviceId && (
        <Button
          variant="primary"
          icon="calendar-outline"
          label={t("quotes.openService")}
          onPress={() => openScreen("Service", { id: serviceId })}
        />
      )}
      {isQuoteActionAllowed(state, "accept") && (
        <Button
          variant={state === "draft" ? "secondary" : "primary"}
          icon="checkmark"
          label={t("quotes.accept")}
          isLoading={acceptance.isPending}
          onPress={acceptance.run}
        />
      )}
      <FieldRow minFieldWidth={170}>
        <OpenFileButton endpoint={quoteEndpoints.getPdf} request={{ params }} label={t("quotes.openPdf")} />
        {isQuoteActionAllowed(state, "send") && (
          <Button
            variant={state === "draft" ? "primary" : "secondary"}
            icon="mail-outline"
            label={t("quotes.send")}
            onPress={() => setSending(true)}
          />
        )}
      </FieldRow>
      <FieldRow>
        {isQuoteActionAllowed(state, "reject") && (
          <Button
            icon="close-circle-outline"
            label={t("quotes.reject")}
            isLoading={rejection.isPending}
            onPress={rejection.run}
          />
        )}
        {isQuoteActionAllowed(state, "delete") && (
          <DeleteRecordButton endpoint={quoteEndpoints.remove} id={quote.id} name={quote.number} />
        )}
      </FieldRow>
      {isSending && (
        <SendQuoteDialog quote={quote} defaultEmail={client?.email ?? null} onDismiss={() => setSending(false)} />
      )}
    </>
  );
}
