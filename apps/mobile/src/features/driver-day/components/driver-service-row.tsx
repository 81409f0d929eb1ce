import type { DriverService } from "@traslia/shared/contract/services";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card, joinParts, ListRow, ServiceStateBadge } from "@/components/ui";
import { useServiceLabels } from "@/hooks/use-service-labels";
import { spacing } from "@/theme/tokens";
import { ConfirmButton } from "./confirm-button";

type Props = { service: DriverService; onPress: () => void };

export function DriverServiceRow({ service, onPress }: Props): ReactNode {
  const { describeTrip, describeParty } = useServiceLabels();
  const { state, startKm, endKm, pickup } = service;
  const subtitle =
    startKm !== null && endKm !== null ? `${endKm - startKm} km` : joinParts(pickup, describeParty(service));
  return (
    <Card isFlush>
      <ListRow
        title={describeTrip(service)}
        subtitle={subtitle}
        accessory={<ServiceStateBadge state={state} />}
        onPress={onPress}
      />
      {state === "assigned" && (
        <View style={styles.action}>
          <ConfirmButton service={service} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { padding: spacing.md, paddingTop: 0 },
});
