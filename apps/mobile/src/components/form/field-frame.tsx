import type { ReactNode } from "react";
import type { Control, FieldValues, Path } from "react-hook-form";
import { StyleSheet } from "react-native";
import { tones } from "@/theme/tokens";
import { Column, Icon, Row, Text } from "../ui";

export type FieldProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
  hint?: string;
  isDisabled?: boolean;
};

type Props = { label?: string; hint?: string; error?: string; children: ReactNode };

export function FieldFrame({ label, hint, error, children }: Props): ReactNode {
  return (
    <Column gap="xs">
      {label !== undefined && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <Row role="alert" gap="xs">
          <Icon name="alert-circle" size={16} color={tones.error.text} />
          <Text variant="detail" color={tones.error.text} style={styles.error}>
            {error}
          </Text>
        </Row>
      ) : (
        Boolean(hint) && <Text variant="detail">{hint}</Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  error: { flex: 1 },
});
