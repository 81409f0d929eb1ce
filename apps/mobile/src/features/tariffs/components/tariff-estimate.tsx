import type { ReactNode } from "react";
import { useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useTariffPrice, type TripDraft } from "../hooks/use-tariff-price";
import { TariffNotice } from "./tariff-notice";

type Props<Values extends TripDraft> = {
  control: Control<Values>;
  /** Overrides the form's values. */
  trip?: TripDraft;
};

/** The tariff's price for the trip in a form that has no price of its own. */
export function TariffEstimate<Values extends TripDraft>({ control, trip }: Props<Values>): ReactNode {
  const { t } = useTranslation();
  const result = useTariffPrice({ ...useWatch({ control }), ...trip });
  return (
    result?.tariffPrice && (
      <TariffNotice label={t("tariffs.estimate")} tariffPrice={result.tariffPrice} vatRate={result.vatRate} />
    )
  );
}
