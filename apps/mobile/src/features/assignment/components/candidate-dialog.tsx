import type { AssignmentContext } from "@traslia/shared/domain/assignment/check-assignment";
import type { Candidate, ResourceType } from "@traslia/shared/domain/assignment/rank-candidates";
import { matchesSearch } from "@traslia/shared/domain/input/normalize-text";
import { useDeferredValue, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DeferredContent, Dialog, SearchInput, Text } from "@/components/ui";
import { describeResource } from "../describe-assignment";
import { CandidateChip } from "./candidate-chip";

const MAX_LISTED_COUNT = 30;
/** About one screenful, which opens with the dialog. The other candidates follow in an interruptible render. */
const INITIAL_DRIVER_COUNT = 12;

type Props = {
  candidatesByType: Record<ResourceType, Candidate[]>;
  context: AssignmentContext;
  onSelect: (candidate: Candidate) => void;
  onDismiss: () => void;
};

export function CandidateDialog({ candidatesByType, context, onSelect, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const driverCount = useDeferredValue(MAX_LISTED_COUNT, INITIAL_DRIVER_COUNT);

  function renderChips(type: ResourceType, count: number): ReactNode {
    return candidatesByType[type]
      .filter(({ resource }) => !search || matchesSearch(search, [describeResource(resource, context)]))
      .slice(0, count)
      .map((candidate) => (
        <CandidateChip key={candidate.resource.id} candidate={candidate} context={context} onPress={onSelect} />
      ));
  }

  return (
    <Dialog title={t("assignment.tapToAssign")} onDismiss={onDismiss}>
      <SearchInput value={search} onChangeText={setSearch} />
      <Text variant="label">{t("fleet.drivers.title")}</Text>
      {renderChips("driver", driverCount)}
      <Text variant="label">{t("fleet.vehicles.title")}</Text>
      <DeferredContent>{renderChips("vehicle", MAX_LISTED_COUNT)}</DeferredContent>
    </Dialog>
  );
}
