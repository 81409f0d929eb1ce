import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { sizes, spacing, type Tone } from "@/theme/tokens";
import { Row, StatusBadge, Touchable } from "./ui";

type Props<Value> = {
  options: readonly { value: Value; label: string; tone: Tone }[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
  /** Wraps instead of scrolling. */
  isWrapping?: boolean;
};

/** Each badge toggles a filter. While one is selected, the others are hidden. */
export function FilterBadges<Value extends string>({ options, value, onChange, isWrapping }: Props<Value>): ReactNode {
  const badges = options
    .filter((option) => !value || option.value === value)
    .map(({ label, tone, value: optionValue }) => (
      <Touchable
        key={optionValue}
        role="checkbox"
        aria-checked={Boolean(value)}
        onPress={() => onChange(value ? undefined : optionValue)}
        style={styles.badge}
      >
        <StatusBadge tone={tone} icon={value ? "close" : undefined} label={label} />
      </Touchable>
    ));
  return isWrapping ? (
    <Row isWrapping gap="none" style={styles.badges}>
      {badges}
    </Row>
  ) : (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.badges}>
      {badges}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  badges: { columnGap: spacing.sm },
  badge: { justifyContent: "center", minHeight: sizes.touchTarget },
});
