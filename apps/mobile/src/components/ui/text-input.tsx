import { useState, type ComponentProps, type ReactNode } from "react";
import { TextInput as NativeTextInput, StyleSheet, View } from "react-native";
import { colors, radii, shadows, sizes, spacing, tones, typography } from "@/theme/tokens";
import { Icon, type IconName } from "./icon";

export type TextInputProps = Omit<ComponentProps<typeof NativeTextInput>, "style" | "onBlur" | "onFocus"> & {
  label: string;
  icon?: IconName;
  accessory?: ReactNode;
  isInvalid?: boolean;
  onFocus?: () => void;
  onBlur?: () => void;
};

export function TextInput({ label, icon, accessory, isInvalid, onFocus, onBlur, ...props }: TextInputProps): ReactNode {
  const [isFocused, setFocused] = useState(false);
  return (
    <View
      style={[
        inputStyles.frame,
        isFocused && styles.focused,
        isInvalid && inputStyles.invalid,
        props.readOnly === true && styles.readOnly,
      ]}
    >
      {icon && <Icon name={icon} size={18} />}
      <NativeTextInput
        aria-label={label}
        aria-invalid={isInvalid}
        placeholderTextColor={colors.muted}
        // iOS moves a multiline input above the keyboard only if the input itself does not scroll.
        scrollEnabled={false}
        {...props}
        onFocus={() => {
          setFocused(true);
          onFocus?.();
        }}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        style={[styles.input, props.multiline === true && styles.multiline]}
      />
      {accessory}
    </View>
  );
}

/** The frame that text inputs and selects share. */
export const inputStyles = StyleSheet.create({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.md,
  },
  invalid: { borderColor: tones.error.text },
  button: { marginVertical: -1, marginRight: -spacing.md, marginLeft: -spacing.sm },
});

const styles = StyleSheet.create({
  focused: { borderColor: colors.primary, boxShadow: shadows.focus },
  readOnly: { backgroundColor: tones.neutral.fill },
  input: {
    flex: 1,
    width: 0,
    alignSelf: "stretch",
    ...typography.input,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 80, paddingVertical: spacing.md, textAlignVertical: "top" },
});
