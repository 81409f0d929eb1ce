import { groupBy } from "@traslia/shared/domain/collections";
import { addDays, getLocalDate } from "@traslia/shared/domain/time/local-time";
import { capitalizeText } from "@traslia/shared/domain/formatter";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/ui";
import { CardList } from "@/components/ui/card-list";
import { useToday } from "@/hooks/use-now";
import { useFormatter } from "@/services/i18n/use-formatter";
import type { OwnService } from "@/services/outbox/apply-entries";
import { DriverServiceRow } from "./driver-service-row";

type Props = { services: readonly OwnService[] };

/** `services` in their given order, under a heading for each day. */
export function DayList({ services }: Props): ReactNode {
  const { t } = useTranslation();
  const { timeZone, formatDate } = useFormatter();
  const tomorrow = addDays(useToday(), 1);
  const servicesByDate = groupBy(services, ({ start }) => getLocalDate(start, timeZone));
  const items = [...servicesByDate].flatMap(([date, dayServices]) => [{ id: date, date }, ...dayServices]);

  function renderItem(item: (typeof items)[number]): ReactNode {
    if (!("date" in item)) return <DriverServiceRow key={item.id} service={item} />;
    const dateText = formatDate(item.date, "long");
    return (
      <Text role="heading" aria-level={2} variant="subheading">
        {item.date === tomorrow ? `${t("common.tomorrow")}, ${dateText}` : capitalizeText(dateText)}
      </Text>
    );
  }
  return <CardList items={items} renderCard={renderItem} />;
}
