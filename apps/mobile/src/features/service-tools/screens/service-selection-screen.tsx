import type { Service } from "@traslia/shared/contract/services";
import { capitalizeText } from "@traslia/shared/domain/formatter";
import { matchesSearch } from "@traslia/shared/domain/input/normalize-text";
import { buildServiceSearchText } from "@traslia/shared/domain/services/search-text";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary } from "@/components/feedback";
import { Button, EmptyState, Screen, SearchInput } from "@/components/ui";
import { CardList } from "@/components/ui/card-list";
import { describeAssignment, useDayPlan } from "@/features/assignment";
import { useDateParam } from "@/hooks/use-date-param";
import { useFormatter } from "@/services/i18n/use-formatter";
import { SelectableService } from "../components/selectable-service";
import { SelectionActions } from "../components/selection-actions";

type Props = { date?: string };

export function ServiceSelectionScreen(params: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const date = useDateParam(params.date);
  const query = useDayPlan(date);
  const [search, setSearch] = useState("");
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());

  const { services = [], context } = query.data ?? {};
  const getAssignee = (service: Service): string => (context ? describeAssignment(service, context) : "");
  const listedServices = search
    ? services.filter((service) =>
        matchesSearch(search, [
          buildServiceSearchText(service),
          getAssignee(service),
          t(`services.states.${service.state}`),
        ]),
      )
    : services;
  const selectedServices = services.filter(({ id }) => selectedIds.has(id));
  const hasSelection = selectedServices.length > 0;
  const clearSelection = (): void => setSelectedIds(new Set());

  function toggleService(id: string): void {
    const ids = new Set(selectedIds);
    setSelectedIds(ids.delete(id) ? ids : ids.add(id));
  }

  return (
    <Screen
      hasOwnScroll
      title={t("serviceTools.selectMany")}
      subtitle={capitalizeText(formatDate(date, "long"))}
      actions={
        <Button
          label={t(hasSelection ? "common.none" : "serviceTools.selectAll")}
          onPress={hasSelection ? clearSelection : () => setSelectedIds(new Set(listedServices.map(({ id }) => id)))}
        />
      }
      footer={hasSelection && <SelectionActions date={date} services={selectedServices} onDone={clearSelection} />}
    >
      <SearchInput label={t("serviceTools.filter")} value={search} onChangeText={setSearch} />
      <QueryBoundary query={query}>
        {() => (
          <CardList
            items={listedServices}
            ListEmptyComponent={
              <EmptyState icon="calendar-outline" title={t(search ? "common.noResults" : "agenda.emptyTitle")} />
            }
            renderCard={(service) => (
              <SelectableService
                service={service}
                assignee={getAssignee(service)}
                isSelected={selectedIds.has(service.id)}
                onToggle={toggleService}
              />
            )}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
