import { matchesSearch } from "@traslia/shared/domain/input/normalize-text";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NoResults } from "@/components/feedback";
import { Button, EmptyState, SearchInput } from "@/components/ui";
import { CardList } from "@/components/ui/card-list";
import { useOpenScreen } from "@/navigation/use-open-screen";
import type { MapDriver } from "../hooks/use-driver-locations";
import { usePositionStatus } from "../hooks/use-position-status";
import { DriverLocationCard } from "./driver-location-card";

const MIN_SEARCHABLE_COUNT = 10;

type Props = { drivers: MapDriver[]; onOpen: (driverId: string) => void; onLocate: (driverId: string) => void };

export function DriverLocationList({ drivers, onOpen, onLocate }: Props): ReactNode {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const getPositionStatus = usePositionStatus();
  const [search, setSearch] = useState("");

  const emptyState = search ? (
    <NoResults />
  ) : (
    <EmptyState
      icon="navigate-outline"
      title={t("live.map.emptyTitle")}
      message={t("live.map.emptyMessage")}
      action={<Button label={t("live.map.openAgenda")} onPress={() => openScreen("Agenda")} />}
    />
  );
  return (
    <>
      {(drivers.length >= MIN_SEARCHABLE_COUNT || search !== "") && (
        <SearchInput label={t("live.map.searchDrivers")} value={search} onChangeText={setSearch} />
      )}
      <CardList
        items={search ? drivers.filter(({ name }) => matchesSearch(search, [name])) : drivers}
        ListEmptyComponent={emptyState}
        renderCard={(driver) => (
          <DriverLocationCard
            driver={driver}
            status={getPositionStatus(driver)}
            onOpen={() => onOpen(driver.id)}
            onLocate={() => onLocate(driver.id)}
          />
        )}
      />
    </>
  );
}
