import { PROGRESS_STAGES } from "@traslia/shared/domain/services/trip-stage";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Row } from "@/components/ui";
import { colors, radii } from "@/theme/tokens";

const STEPS = ["pending", ...PROGRESS_STAGES];

type Props = { step: string };

/** Decorative: the text beside it names the step. Renders nothing for a `step` outside `STEPS`. */
export function ProgressBar({ step }: Props): ReactNode {
  const stepIndex = STEPS.indexOf(step);
  if (stepIndex < 0) return null;
  return (
    <Row aria-hidden gap="xs">
      {STEPS.map((name, index) => (
        <View key={name} style={[styles.segment, index <= stepIndex && styles.reached]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
  reached: { backgroundColor: colors.primary },
});
