import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui";
import { spacing } from "@/theme/tokens";

type Props = { label: string; onPress: () => void };

/** For the header of a `Card`. */
export function AddButton(props: Props): ReactNode {
  return <Button isIconOnly variant="plain" icon="add" {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { marginRight: -spacing.md },
});
