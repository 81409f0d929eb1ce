import { driverDayEndpoints, type DriverCash } from "@traslia/shared/contract/driver-day";
import { indexById } from "@traslia/shared/domain/collections";
import { getLocalDate } from "@traslia/shared/domain/time/local-time";
import type { Period } from "@traslia/shared/domain/time/month";
import { isTransientError } from "@/services/api/api-error";
import type { QueryState } from "@/services/api/combine-queries";
import { useApiQuery } from "@/services/api/queries";
import { useFormatter } from "@/services/i18n/use-formatter";
import type { ListedExpense } from "@/services/outbox/local-schedule";
import { useOwnServices } from "./use-own-services";

export type MonthCash = Pick<DriverCash, "collections"> & {
  expenses: ListedExpense[];
  /** The month is not on the device, so only the scheduled services are included. */
  isPartial: boolean;
};

/** The server's figures with what the driver has recorded since, newest first. */
export function useMonthCash(period: Period): QueryState<MonthCash> {
  const { timeZone } = useFormatter();
  const query = useApiQuery(driverDayEndpoints.getCash, { query: period });
  const schedule = useOwnServices();
  const isPartial = query.data === undefined;
  if (isPartial && !(schedule.data && (query.isPaused || isTransientError(query.error)))) {
    return { ...query, data: undefined };
  }

  const services = (schedule.data ?? []).filter(({ start }) => {
    const date = getLocalDate(start, timeZone);
    return date >= period.from && date <= period.to;
  });
  const localCollections = services.flatMap(({ paymentMethod, collectedAmount, ...service }) =>
    paymentMethod === "cash" && collectedAmount ? [{ ...service, amount: collectedAmount }] : [],
  );
  const { expenses = [], collections = [] } = query.data ?? {};
  const mergeById = <Item extends { id: string }>(...lists: Item[][]): Item[] =>
    [...indexById(lists.flat()).values()].reverse();

  const data = {
    expenses: mergeById<ListedExpense>(expenses, ...services.map((service) => service.expenses)),
    collections: mergeById(collections, localCollections),
    isPartial,
  };
  return { ...query, data, dataUpdatedAt: (isPartial ? schedule : query).dataUpdatedAt };
}
