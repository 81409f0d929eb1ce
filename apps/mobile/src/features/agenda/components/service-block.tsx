import type { Service } from "@traslia/shared/contract/services";
import { countPassengers } from "@traslia/shared/domain/services/passengers";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, joinParts, Text, TONE_BY_SERVICE_STATE, Touchable, type IconName } from "@/components/ui";
import { useServiceLabels } from "@/hooks/use-service-labels";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useFormatter } from "@/services/i18n/use-formatter";
import { radii, sizes, spacing, tones } from "@/theme/tokens";

/** Distinguishes the states without colour. */
const ICON_BY_STATE: Record<Service["state"], IconName> = {
  draft: "help",
  assigned: "hourglass-outline",
  confirmed: "checkmark",
  started: "play",
  closed: "checkmark-done",
  cancelled: "close",
};

type Props = { service: Service; isProposed?: boolean; warningLabel?: string };

/** A service in two short lines, for the timeline and the week. */
export const ServiceBlock = memo(function ServiceBlock({ service, isProposed, warningLabel }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { describeRoute } = useServiceLabels();
  const openScreen = useOpenScreen();
  const { text: color, fill } = tones[isProposed ? "proposed" : TONE_BY_SERVICE_STATE[service.state]];
  const heading = joinParts(formatTime(service.start), `${countPassengers(service.passengers)} pax`);
  const route = describeRoute(service);

  return (
    <Touchable
      aria-label={joinParts(
        heading,
        route,
        t(isProposed ? "planner.proposed" : `services.states.${service.state}`),
        warningLabel,
      )}
      onPress={() => openScreen("Service", { id: service.id })}
      style={[styles.block, isProposed && styles.proposed, { backgroundColor: fill, borderColor: color }]}
    >
      <Text variant="captionStrong" color={color} numberOfLines={1}>
        <Icon name={isProposed ? "flash" : ICON_BY_STATE[service.state]} size={11} color={color} /> {heading}
      </Text>
      <Text variant="caption" color={color} numberOfLines={1}>
        {route}
      </Text>
      {warningLabel !== undefined && (
        <View style={styles.warning}>
          <Icon name="warning" size={12} color={tones.warning.text} />
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  block: {
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.xs + spacing.xxs,
    borderWidth: 1,
    borderRadius: radii.sm,
  },
  proposed: { borderStyle: "dashed" },
  warning: {
    position: "absolute",
    top: -6,
    right: -4,
    padding: spacing.xxs,
    backgroundColor: tones.warning.fill,
    borderWidth: 1,
    borderColor: tones.warning.text,
    borderRadius: radii.pill,
  },
});
