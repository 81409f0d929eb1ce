import { transferRequestEndpoints } from "@traslia/shared/contract/transfer-request-endpoints";
import type { Amendment, BookedService } from "@traslia/shared/contract/transfer-requests";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormDialog, PriceField } from "@/components/form";
import { Text } from "@/components/ui";
import { TariffSuggestion } from "@/features/tariffs";
import { useRequestActionForm, type RequestDialogProps } from "../hooks/use-request-action-form";

type Props = RequestDialogProps & { kind: Amendment["kind"]; service: BookedService };

export function AcceptAmendmentDialog({ kind, service: { price, vatRate }, ...props }: Props): ReactNode {
  const { t } = useTranslation();
  const title = t(`requests.accept.${kind}`);
  const form = useRequestActionForm(props, {
    endpoint: transferRequestEndpoints.acceptAmendment,
    defaultValues: { price },
    successMessage: t(`requests.answers.${kind}_accepted`),
  });
  return (
    <FormDialog
      isDestructive={kind === "cancellation"}
      form={form}
      title={title}
      submitLabel={title}
      onDismiss={props.onDismiss}
    >
      <Text>{t(`requests.acceptEffects.${kind}`)}</Text>
      {kind === "change" ? (
        <>
          <PriceField control={form.control} name="price" vatRate={vatRate} label={t("fields.price")} />
          <TariffSuggestion
            form={form}
            trip={{ ...props.request, ...props.request.amendment?.changes }}
            isNewRecord={false}
          />
        </>
      ) : (
        <PriceField
          control={form.control}
          name="cancellationFee"
          vatRate={vatRate}
          label={t("services.fee")}
          hint={t("services.feeHint")}
        />
      )}
    </FormDialog>
  );
}
