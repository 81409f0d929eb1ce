import { use, useEffect, useEffectEvent, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button, Column, Icon, Row, Text, Touchable } from "@/components/ui";
import { ShellContext } from "@/navigation/screen-definition";
import { colors, radii, shadows, sizes, spacing } from "@/theme/tokens";
import type { AlertView } from "../alert-views";

const DISPLAY_DURATION_MS = 8000;

type Props = { view: AlertView; onHide: () => void };

export function EventBanner({ view, onHide }: Props): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { hasSidebar } = use(ShellContext);
  const hideBanner = useEffectEvent(onHide);
  useEffect(() => {
    const timer = setTimeout(hideBanner, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [view]);

  function openTarget(): void {
    onHide();
    view.openTarget();
  }

  return (
    <View style={[styles.overlay, hasSidebar ? styles.cornerOverlay : styles.belowHeader, { top }]}>
      <Row role="status" aria-live="polite" aria-label={t("alerts.newAlert")} gap="none" style={styles.banner}>
        <Touchable onPress={openTarget} style={styles.content}>
          <Icon name={view.icon} size={24} color={colors.primary} />
          <Column gap="none" isFlexible>
            <Text variant="strong">{view.title}</Text>
            <Text variant="detail" numberOfLines={2}>
              {view.description}
            </Text>
          </Column>
        </Touchable>
        <Button isIconOnly variant="plain" icon="close" label={t("alerts.hideBanner")} onPress={onHide} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    alignSelf: "center",
    width: "100%",
    maxWidth: sizes.panelWidth,
    padding: spacing.sm,
    pointerEvents: "box-none",
  },
  // Over the wordmark and the page's title, where it covers no control.
  cornerOverlay: { alignSelf: "flex-start", maxWidth: 440 },
  belowHeader: { marginTop: sizes.screenHeader - spacing.sm },
  banner: {
    overflow: "hidden",
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.primary,
    borderRadius: radii.md,
    boxShadow: shadows.overlay,
  },
  content: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.md },
});
