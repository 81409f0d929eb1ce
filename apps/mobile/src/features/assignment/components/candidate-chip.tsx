import type { AssignmentContext } from "@traslia/shared/domain/assignment/check-assignment";
import type { Candidate } from "@traslia/shared/domain/assignment/rank-candidates";
import { formatPlate } from "@traslia/shared/domain/input/normalize-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Column, joinParts, Text, Touchable } from "@/components/ui";
import { colors, radii, sizes, spacing } from "@/theme/tokens";
import { describeResource } from "../describe-assignment";
import { DragItemView } from "../drag/drag-item-view";
import { CandidateBadge } from "./candidate-badge";

type Props = { candidate: Candidate; context: AssignmentContext; onPress: (candidate: Candidate) => void };

export function CandidateChip({ candidate, context, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { resource } = candidate;
  const vehicle = context.vehiclesById.get(candidate.vehicleId);
  const description = vehicle
    ? joinParts(
        resource.type === "driver" ? formatPlate(vehicle.plate) : vehicle.model,
        t("fleet.seatCount", { count: vehicle.seats }),
      )
    : t("assignment.noVehicle");

  return (
    <DragItemView item={{ resource }} isSource>
      <Touchable onPress={() => onPress(candidate)} style={styles.chip}>
        <Column gap="none" style={styles.texts}>
          <Text variant="strong" numberOfLines={1}>
            {describeResource(resource, context)}
          </Text>
          <Text variant="detail" numberOfLines={1}>
            {description}
          </Text>
        </Column>
        <CandidateBadge candidate={candidate} />
      </Touchable>
    </DragItemView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.md,
  },
  texts: { flex: 1, minWidth: "40%" },
});
