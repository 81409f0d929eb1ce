import type { Expense } from "@traslia/shared/contract/expenses";
import type { Service } from "@traslia/shared/contract/services";
import { formatPlate } from "@traslia/shared/domain/input/normalize-text";
import { useTranslation } from "react-i18next";
import { joinParts } from "@/components/ui";
import { useAgencies, useClients } from "@/features/customers";
import { useDrivers, useVehicles } from "@/features/fleet";
import type { es } from "@/locales/es";
import { useFormatter } from "@/services/i18n/use-formatter";

export type DisplayedField = keyof (typeof es)["services"]["fields"];

/** A service's history also records changes of its expenses and hand-overs. */
type FieldValues = Service & Pick<Expense, "category" | "amount" | "paidBy"> & { handoverKm: number };

type FieldFormatters = { [Field in DisplayedField]: (value: NonNullable<FieldValues[Field]>) => string | undefined };

type FieldDisplay = {
  isDisplayedField: (field: string) => field is DisplayedField;
  formatField: (field: DisplayedField, value: unknown) => string | undefined;
};

function createNameLookup(records: { id: string; name: string }[] | undefined): (id: string) => string | undefined {
  return (id) => records?.find((record) => record.id === id)?.name;
}

/** Formats a service's stored values for its detail and its history. */
export function useFieldFormatters(): FieldDisplay {
  const { t } = useTranslation();
  const { formatAmount, formatDateTime, formatKm, formatPercentage } = useFormatter();
  const { data: vehicles } = useVehicles();

  const formatters: FieldFormatters = {
    state: (state) => t(`services.states.${state}`),
    kind: (kind) => t(`services.kinds.${kind}`),
    start: formatDateTime,
    pickup: String,
    dropoff: String,
    durationMinutes: (minutes) => `${minutes} min`,
    passengers: (passengers) =>
      passengers.map(({ name, phone, count }) => joinParts(name, phone, `${count} pax`)).join("; "),
    flightNumber: String,
    externalReference: String,
    luggageCount: String,
    childSeatCount: String,
    notes: String,
    officeNotes: String,
    price: formatAmount,
    vatRate: formatPercentage,
    paymentMethod: (method) => t(`services.paymentMethods.${method}`),
    cancellationFee: formatAmount,
    contractedAt: formatDateTime,
    clientId: createNameLookup(useClients().data),
    agencyId: createNameLookup(useAgencies().data),
    driverId: createNameLookup(useDrivers().data),
    vehicleId: (id) => formatPlate(vehicles?.find((vehicle) => vehicle.id === id)?.plate ?? ""),
    startKm: formatKm,
    endKm: formatKm,
    handoverKm: formatKm,
    startedAt: formatDateTime,
    arrivedAt: formatDateTime,
    boardedAt: formatDateTime,
    closedAt: formatDateTime,
    outcome: (outcome) => t(`services.outcomes.${outcome}`),
    collectedAmount: formatAmount,
    category: (category) => t(`services.expenseCategories.${category}`),
    amount: formatAmount,
    paidBy: (payer) => t(`services.expensePayers.${payer}`),
  };

  return {
    isDisplayedField: (field): field is DisplayedField => field in formatters,
    formatField: (field, value) =>
      value === null || value === undefined ? undefined : formatters[field](value as never),
  };
}
