import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { colors, tones } from "@/theme/tokens";
import { Icon } from "./icon";
import { Column, Row } from "./layout";
import { Text } from "./text";

type Props = { pickup: string; dropoff: string; isEmphasized?: boolean };

export function RouteSummary({ pickup, dropoff, isEmphasized }: Props): ReactNode {
  const stops = [
    { icon: "radio-button-on", color: colors.primary, address: pickup },
    { icon: "location", color: tones.warning.text, address: dropoff },
  ] as const;
  return (
    <Column gap="xs">
      {stops.map(({ icon, color, address }) => (
        <Row key={icon}>
          <Icon name={icon} size={16} color={color} />
          <Text variant={isEmphasized ? "strong" : "body"} style={styles.address}>
            {address}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  address: { flex: 1 },
});
