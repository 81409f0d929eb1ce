import { useKeepAwake } from "expo-keep-awake";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button, Row, Text } from "@/components/ui";
import type { OwnService } from "@/services/outbox/apply-entries";
import { useSessionUser } from "@/store/session-store";
import { useScreenFrame } from "@/theme/screen-frame";
import { colors, sizes, spacing } from "@/theme/tokens";
import { createServiceScreen } from "../create-service-screen";
import { fitFontSize, LINE_HEIGHT_RATIO } from "../fit-font-size";

type Props = { service: OwnService };

/** The name runs along the screen's longer side, also while the phone's rotation is locked. */
function NameSign({ service: { passengers } }: Props): ReactNode {
  const { t } = useTranslation();
  const { company } = useSessionUser();
  const { goBack } = useScreenFrame();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const [passengerIndex, setPassengerIndex] = useState(0);

  // Releasing fails in a browser that refused the wake lock.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const name = passengers[passengerIndex % passengers.length]?.name ?? "";
  const width = Math.max(windowSize.width, windowSize.height) - 2 * sizes.control;
  const height = Math.min(windowSize.width, windowSize.height);
  const fontSize = fitFontSize(name, width, height - 2 * sizes.control);

  return (
    <View style={styles.screen}>
      <View style={[styles.sign, { width, height }, windowSize.height > windowSize.width && styles.rotated]}>
        <Text
          role="heading"
          aria-level={1}
          variant="figure"
          allowFontScaling={false}
          style={[styles.name, { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }]}
        >
          {name}
        </Text>
        <Text variant="title" color={colors.primary} numberOfLines={1}>
          {company.name}
        </Text>
      </View>
      <Row style={[styles.buttons, { top: insets.top, right: insets.right }]}>
        {passengers.length > 1 && (
          <Button
            isIconOnly
            icon="people-outline"
            label={t("driverDay.nextPassenger")}
            onPress={() => setPassengerIndex(passengerIndex + 1)}
          />
        )}
        <Button isIconOnly icon="close" label={t("common.close")} onPress={() => goBack?.()} />
      </Row>
    </View>
  );
}

export const NameSignScreen = createServiceScreen(NameSign);

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: "center", justifyContent: "center", overflow: "hidden", backgroundColor: colors.card },
  sign: { alignItems: "center", justifyContent: "center", gap: spacing.md },
  rotated: { transform: [{ rotate: "90deg" }] },
  name: { textAlign: "center" },
  buttons: { position: "absolute", margin: spacing.md },
});
