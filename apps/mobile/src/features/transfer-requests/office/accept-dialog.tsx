import { transferRequestEndpoints } from "@traslia/shared/contract/transfer-request-endpoints";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormDialog } from "@/components/form";
import { Column, joinParts, Text } from "@/components/ui";
import { FareFields, PaymentMethodField, ServiceKindField } from "@/features/services";
import { TariffSuggestion } from "@/features/tariffs";
import { useServiceLabels } from "@/hooks/use-service-labels";
import { useRequestActionForm, type RequestDialogProps } from "../hooks/use-request-action-form";
import { useRequestLabels } from "../hooks/use-request-labels";

export function AcceptDialog(props: RequestDialogProps): ReactNode {
  const { t } = useTranslation();
  const { describeRoute } = useServiceLabels();
  const { describeStart, describeParty } = useRequestLabels();
  const { request, onDismiss } = props;
  const title = t("requests.accept.request");
  const form = useRequestActionForm(props, {
    endpoint: transferRequestEndpoints.accept,
    defaultValues: { kind: "transfer", paymentMethod: "account" },
    successMessage: t("requests.acceptedToast"),
  });

  return (
    <FormDialog form={form} title={title} submitLabel={title} onDismiss={onDismiss}>
      <Column gap="none">
        <Text variant="strong">{joinParts(describeStart(request), describeRoute(request))}</Text>
        <Text variant="detail">{describeParty(request)}</Text>
      </Column>
      <ServiceKindField control={form.control} name="kind" />
      <FareFields form={form}>
        <PaymentMethodField control={form.control} name="paymentMethod" />
      </FareFields>
      <TariffSuggestion form={form} trip={request} isNewRecord />
    </FormDialog>
  );
}
