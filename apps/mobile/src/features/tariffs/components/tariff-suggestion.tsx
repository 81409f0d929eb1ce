import type { TariffPrice } from "@traslia/shared/contract/tariffs";
import { useEffect, useEffectEvent, useRef, type ReactNode } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui";
import { useTariffPrice, type TripDraft } from "../hooks/use-tariff-price";
import { TariffNotice } from "./tariff-notice";

type TripValues = TripDraft & {
  passengers?: { count?: number }[];
  price?: number | null;
  vatRate?: number;
  durationMinutes?: number | null;
};

type Props<Values extends TripValues> = {
  form: UseFormReturn<Values>;
  /** A stored record's values follow the tariff only after the user has changed its trip. */
  isNewRecord: boolean;
  /** For a form that does not hold the trip itself. */
  trip?: TripDraft;
};

/** Keeps the form's price and duration at those of its trip's tariff, until the user types their own. */
export function TariffSuggestion<Values extends TripValues>({ form, isNewRecord, trip }: Props<Values>): ReactNode {
  const { t } = useTranslation();
  const { control, getValues, setValue } = form as unknown as UseFormReturn<TripValues>;
  const { passengers, price, vatRate, ...values } = useWatch({ control });
  const passengerCount = passengers?.reduce((total, passenger) => total + (Number(passenger.count) || 0), 0);
  const result = useTariffPrice({ passengerCount, ...values, ...trip });
  const tariffPrice = result?.tariffPrice;
  const previousPriceRef = useRef<TariffPrice | null | undefined>(isNewRecord ? null : undefined);

  const followTariff = useEffectEvent((nextPrice: TariffPrice | null) => {
    const previousPrice = previousPriceRef.current;
    previousPriceRef.current = nextPrice;
    if (previousPrice === undefined) return;
    for (const name of ["price", "durationMinutes"] as const) {
      const [value, nextValue] = [getValues(name) ?? null, nextPrice?.[name] ?? null];
      if (value !== nextValue && (value === null || value === previousPrice?.[name]))
        setValue(name, nextValue, { shouldValidate: nextValue !== null });
    }
  });
  useEffect(() => {
    if (tariffPrice !== undefined) followTariff(tariffPrice);
  }, [tariffPrice]);

  if (!tariffPrice) return null;
  const applyPrice = (): void => setValue("price", tariffPrice.price, { shouldDirty: true, shouldValidate: true });
  return (
    <TariffNotice
      label={t(`tariffs.scopes.${tariffPrice.scope}`)}
      tariffPrice={tariffPrice}
      vatRate={typeof vatRate === "number" ? vatRate : result.vatRate}
      action={price !== tariffPrice.price && <Button variant="plain" label={t("tariffs.apply")} onPress={applyPrice} />}
    />
  );
}
