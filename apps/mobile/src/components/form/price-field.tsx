import { parseDecimal } from "@traslia/shared/domain/input/parse-number";
import { getGrossAmount, getNetPrice } from "@traslia/shared/domain/money/vat";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useFormatter } from "@/services/i18n/use-formatter";
import { Text } from "../ui";
import { FieldFrame, type FieldProps } from "./field-frame";
import { FieldRow } from "./field-row";
import { FormInput } from "./form-input";
import { useParsedField } from "./use-parsed-field";

type PriceBasis = "net" | "gross";

/** The text of the input that the user is typing in. */
type Draft = Partial<Record<PriceBasis, string>>;

type Props<Values extends FieldValues> = FieldProps<Values> & { vatRate: number };

/** Holds a price excluding VAT, which the user types either without or with VAT. */
export function PriceField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  vatRate,
  isDisabled,
}: Props<Values>): ReactNode {
  const { t } = useTranslation();
  const { formatNumberInput } = useFormatter();
  const { inputRef, value, draft, error, setDraft, normalizeDraft } = useParsedField<Values, number, Draft>(
    { control, name },
    {
      formatValue: () => ({}),
      parseDraft({ net, gross }) {
        const text = (net ?? gross)?.trim();
        const amount = text ? parseDecimal(text) : null;
        return gross && typeof amount === "number" ? getNetPrice(amount, vatRate) : amount;
      },
    },
  );

  function getText(basis: PriceBasis): string {
    if (value === null) return draft[basis] ?? "";
    return draft[basis] ?? formatNumberInput(basis === "net" ? value : getGrossAmount(value, vatRate));
  }

  return (
    <FieldFrame hint={hint} error={error}>
      <FieldRow>
        {(["net", "gross"] as const).map((basis) => (
          <FormInput
            key={basis}
            ref={basis === "net" ? inputRef : undefined}
            label={t(`common.priceBasis.${basis}`, { label })}
            value={getText(basis)}
            onChangeText={(text) => setDraft({ [basis]: text })}
            onBlur={normalizeDraft}
            inputMode="decimal"
            maxLength={20}
            selectTextOnFocus
            isInvalid={Boolean(error)}
            isDisabled={isDisabled}
            accessory={<Text variant="detail">€</Text>}
          />
        ))}
      </FieldRow>
    </FieldFrame>
  );
}
