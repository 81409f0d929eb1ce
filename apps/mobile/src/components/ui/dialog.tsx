import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, shadows, sizes, spacing } from "@/theme/tokens";
import { Button } from "./button";
import { Row } from "./layout";
import { ModalWindow, type WindowProps } from "./modal-window";
import { Text } from "./text";
import { TopmostWindow } from "./topmost-window";

type Props = WindowProps & {
  actions?: ReactNode;
  /** For a dialog that can open while another one, which is not its ancestor, is open. */
  isTopmost?: boolean;
};

/** Open for as long as it is rendered. Escape and Android's Back dismiss it. */
export function Dialog({ title, onShow, onDismiss, actions, isTopmost, children }: Props): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const DialogWindow = isTopmost ? TopmostWindow : ModalWindow;
  return (
    <DialogWindow title={title} onShow={onShow} onDismiss={onDismiss}>
      <KeyboardAvoidingView behavior="padding" onAccessibilityEscape={onDismiss} style={styles.scrim}>
        <View style={[styles.dialog, { marginTop: insets.top + spacing.lg, marginBottom: insets.bottom + spacing.lg }]}>
          <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
            {title}
          </Text>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {actions && (
            <Row isWrapping style={styles.actions}>
              {actions}
            </Row>
          )}
          {/* Last in order, so that the initial focus lands on the content. */}
          <Button
            isIconOnly
            variant="plain"
            icon="close"
            label={t("common.close")}
            onPress={onDismiss}
            style={styles.closeButton}
          />
        </View>
      </KeyboardAvoidingView>
    </DialogWindow>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexShrink: 1,
    width: "100%",
    maxWidth: sizes.dialogWidth,
    overflow: "hidden",
    backgroundColor: colors.card,
    borderRadius: radii.xl,
    boxShadow: shadows.overlay,
  },
  title: { padding: spacing.xl, paddingRight: sizes.control + spacing.md, paddingBottom: spacing.md },
  content: { gap: spacing.md, padding: spacing.xl, paddingTop: spacing.xs },
  actions: { justifyContent: "flex-end", padding: spacing.xl, paddingTop: 0 },
  closeButton: { position: "absolute", top: spacing.sm, right: spacing.sm },
});
