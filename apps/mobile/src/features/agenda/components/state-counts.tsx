import type { Service } from "@traslia/shared/contract/services";
import { groupBy } from "@traslia/shared/domain/collections";
import { SERVICE_STATES, type ServiceState } from "@traslia/shared/domain/services/service-states";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { StatusBadge, TONE_BY_SERVICE_STATE, Touchable } from "@/components/ui";
import { sizes, spacing } from "@/theme/tokens";

type Props = {
  services: readonly Service[];
  filter: ServiceState | undefined;
  onChange: (filter: ServiceState | undefined) => void;
};

/** The number of services in each state. Each badge toggles a filter. */
export function StateCounts({ services, filter, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const servicesByState = groupBy(services, (service) => service.state);
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.badges}>
      {SERVICE_STATES.filter((state) => (filter ? state === filter : servicesByState.has(state))).map((state) => (
        <Touchable
          key={state}
          role="checkbox"
          aria-checked={state === filter}
          onPress={() => onChange(filter ? undefined : state)}
          style={styles.badge}
        >
          <StatusBadge
            tone={TONE_BY_SERVICE_STATE[state]}
            icon={filter && "close"}
            label={t(`agenda.stateCounts.${state}`, { count: servicesByState.get(state)?.length ?? 0 })}
          />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  badges: { gap: spacing.sm },
  badge: { justifyContent: "center", minHeight: sizes.touchTarget },
});
