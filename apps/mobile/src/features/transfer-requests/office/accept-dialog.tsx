import { SERVICE_KINDS } from "@traslia/shared/contract/services";
import { transferRequestEndpoints } from "@traslia/shared/contract/transfer-request-endpoints";
import { PAYMENT_METHODS } from "@traslia/shared/domain/money/amount-to-collect";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormDialog, SelectField } from "@/components/form";
import { Column, joinParts, Text } from "@/components/ui";
import { FareFields } from "@/features/services";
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
  const kindOptions = SERVICE_KINDS.map((value) => ({ value, label: t(`services.kinds.${value}`) }));
  const paymentOptions = PAYMENT_METHODS.map((value) => ({ value, label: t(`services.paymentMethods.${value}`) }));

  return (
    <FormDialog form={form} title={title} submitLabel={title} onDismiss={onDismiss}>
      <Column gap="none">
        <Text variant="strong">{joinParts(describeStart(request), describeRoute(request))}</Text>
        <Text variant="detail">{describeParty(request)}</Text>
      </Column>
      <SelectField
        isSegmented
        control={form.control}
        name="kind"
        label={t("services.fields.kind")}
        options={kindOptions}
      />
      <FareFields form={form}>
        <SelectField
          control={form.control}
          name="paymentMethod"
          label={t("services.fields.paymentMethod")}
          options={paymentOptions}
        />
      </FareFields>
      <TariffSuggestion form={form} trip={request} isNewRecord />
    </FormDialog>
  );
}
