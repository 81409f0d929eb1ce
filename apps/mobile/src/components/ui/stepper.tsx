import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, sizes } from "@/theme/tokens";
import { Button } from "./button";

type Props = {
  previousLabel: string;
  nextLabel: string;
  onStep: (direction: -1 | 1) => void;
  isFlexible?: boolean;
  children: ReactNode;
};

/** Previous and next buttons around the current day, week or month. */
export function Stepper({ previousLabel, nextLabel, onStep, isFlexible, children }: Props): ReactNode {
  return (
    <View style={[styles.stepper, isFlexible && styles.flexible]}>
      <Button
        isIconOnly
        variant="plain"
        icon="chevron-back"
        label={previousLabel}
        onPress={() => onStep(-1)}
        style={styles.button}
      />
      <View style={styles.content}>{children}</View>
      <Button
        isIconOnly
        variant="plain"
        icon="chevron-forward"
        label={nextLabel}
        onPress={() => onStep(1)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.md,
  },
  flexible: { flexGrow: 1 },
  button: { minWidth: sizes.touchTarget, minHeight: sizes.control - 2 },
  content: { marginVertical: -1 },
});
