import type { Service } from "@traslia/shared/contract/services";
import type { AssignmentContext } from "@traslia/shared/domain/assignment/check-assignment";
import { rankCandidates, type Candidate, type ResourceType } from "@traslia/shared/domain/assignment/rank-candidates";
import { matchesSearch } from "@traslia/shared/domain/input/normalize-text";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NEW_RECORD_ID } from "@/components/records";
import { Button, Column, Dialog, SearchInput, Text } from "@/components/ui";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { assignService } from "../assign-service";
import { describeResource } from "../describe-assignment";
import { CandidateChip } from "./candidate-chip";

const SUGGESTION_COUNT = 3;
const MAX_LISTED_COUNT = 30;

type Props = { service: Service; context: AssignmentContext };

function rankAlternatives(service: Service, type: ResourceType, context: AssignmentContext): Candidate[] {
  return rankCandidates(service, type, context).filter(({ resource }) => resource.id !== service[`${type}Id`]);
}

/** The best drivers and vehicles for `service`. One tap assigns. */
export function CandidateChips({ service, context }: Props): ReactNode {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  // Null while the dialog with every candidate is closed.
  const [search, setSearch] = useState<string | null>(null);
  const drivers = useMemo(() => rankAlternatives(service, "driver", context), [service, context]);
  const vehicles = useMemo(() => rankAlternatives(service, "vehicle", context), [service, context]);
  const lacksOnlyVehicle = service.driverId !== null && service.vehicleId === null;

  function selectCandidate(candidate: Candidate): void {
    setSearch(null);
    assignService(service, candidate, context);
  }

  function renderChips(candidates: Candidate[], count: number, filterText = ""): ReactNode {
    return candidates
      .filter(({ resource }) => !filterText || matchesSearch(filterText, [describeResource(resource, context)]))
      .slice(0, count)
      .map((candidate) => (
        <CandidateChip key={candidate.resource.id} candidate={candidate} context={context} onPress={selectCandidate} />
      ));
  }

  return (
    <Column gap="sm">
      <Text variant="label">{t("assignment.tapToAssign")}</Text>
      {!lacksOnlyVehicle && renderChips(drivers, SUGGESTION_COUNT)}
      {renderChips(vehicles, lacksOnlyVehicle ? SUGGESTION_COUNT : 1)}
      {context.driversById.size === 0 && (
        <Button icon="add" label={t("fleet.drivers.add")} onPress={() => openScreen("Driver", { id: NEW_RECORD_ID })} />
      )}
      {context.vehiclesById.size === 0 && (
        <Button
          icon="add"
          label={t("fleet.vehicles.add")}
          onPress={() => openScreen("Vehicle", { id: NEW_RECORD_ID })}
        />
      )}
      {drivers.length + vehicles.length > 2 && (
        <Button variant="plain" label={t("assignment.showAll")} onPress={() => setSearch("")} />
      )}
      {search !== null && (
        <Dialog title={t("assignment.tapToAssign")} onDismiss={() => setSearch(null)}>
          <SearchInput value={search} onChangeText={setSearch} />
          <Text variant="label">{t("fleet.drivers.title")}</Text>
          {renderChips(drivers, MAX_LISTED_COUNT, search)}
          <Text variant="label">{t("fleet.vehicles.title")}</Text>
          {renderChips(vehicles, MAX_LISTED_COUNT, search)}
        </Dialog>
      )}
    </Column>
  );
}
