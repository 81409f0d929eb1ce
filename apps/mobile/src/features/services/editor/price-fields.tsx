import { isFieldEditable } from "@traslia/shared/domain/services/office-edit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, Notice } from "@/components/ui";
import { TariffSuggestion } from "@/features/tariffs";
import { FareFields } from "./fare-fields";
import { PaymentMethodField } from "./payment-method-field";
import type { SectionProps } from "./service-form";

export function PriceFields({ form, service }: SectionProps): ReactNode {
  const { t } = useTranslation();

  if (service && !isFieldEditable(service.state, "price")) return null;
  return (
    <Card title={t("services.priceAndPayment")} icon="cash-outline">
      {service?.invoiceId && (
        <Notice tone="neutral" message={t("errors.SERVICE_INVOICED", { contractNumber: service.contractNumber })} />
      )}
      <FareFields form={form} isDisabled={Boolean(service?.invoiceId)}>
        <PaymentMethodField control={form.control} name="paymentMethod" />
      </FareFields>
      {!service?.invoiceId && <TariffSuggestion form={form} isNewRecord={!service} />}
    </Card>
  );
}
