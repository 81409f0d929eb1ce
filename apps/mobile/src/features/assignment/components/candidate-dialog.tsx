import type { AssignmentContext } from "@traslia/shared/domain/assignment/check-assignment";
import type { Candidate, ResourceType } from "@traslia/shared/domain/assignment/rank-candidates";
import { matchesSearch } from "@traslia/shared/domain/input/normalize-text";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Column, DeferredContent, Dialog, SearchInput, Text } from "@/components/ui";
import { sizes, spacing } from "@/theme/tokens";
import { describeResource } from "../describe-assignment";
import { CandidateChip } from "./candidate-chip";

const MAX_LISTED_COUNT = 30;

type Props = {
  candidatesByType: Record<ResourceType, Candidate[]>;
  context: AssignmentContext;
  onSelect: (candidate: Candidate) => void;
  onDismiss: () => void;
};

export function CandidateDialog({ candidatesByType, context, onSelect, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");

  function renderChips(type: ResourceType): ReactNode {
    const candidates = candidatesByType[type]
      .filter(({ resource }) => !search || matchesSearch(search, [describeResource(resource, context)]))
      .slice(0, MAX_LISTED_COUNT);
    // Reserves the chips' height, so that the dialog opens at its final size.
    const minHeight = Math.max(candidates.length * (sizes.control + spacing.md) - spacing.md, 0);
    return (
      <Column style={{ minHeight }}>
        <DeferredContent>
          {candidates.map((candidate) => (
            <CandidateChip key={candidate.resource.id} candidate={candidate} context={context} onPress={onSelect} />
          ))}
        </DeferredContent>
      </Column>
    );
  }

  return (
    <Dialog title={t("assignment.tapToAssign")} onDismiss={onDismiss}>
      <SearchInput value={search} onChangeText={setSearch} />
      <Text variant="label">{t("fleet.drivers.title")}</Text>
      {renderChips("driver")}
      <Text variant="label">{t("fleet.vehicles.title")}</Text>
      {renderChips("vehicle")}
    </Dialog>
  );
}
