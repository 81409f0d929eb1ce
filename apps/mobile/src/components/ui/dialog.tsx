import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, shadows, spacing } from "@/theme/tokens";
import { Button } from "./button";
import { Row } from "./layout";
import { Text } from "./text";

type Props = { title: string; onShow?: () => void; onDismiss: () => void; actions?: ReactNode; children: ReactNode };

/** Open for as long as it is rendered. Escape and Android's Back dismiss it. */
export function Dialog({ title, onShow, onDismiss, actions, children }: Props): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onShow={onShow} onRequestClose={onDismiss}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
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
    </Modal>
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
    maxWidth: 480,
    overflow: "hidden",
    backgroundColor: colors.card,
    borderRadius: radii.xl,
    boxShadow: shadows.overlay,
  },
  title: { padding: spacing.xl, paddingRight: 60, paddingBottom: spacing.md },
  content: { gap: spacing.md, padding: spacing.xl, paddingTop: spacing.xs },
  actions: { justifyContent: "flex-end", padding: spacing.xl, paddingTop: 0 },
  closeButton: { position: "absolute", top: spacing.sm, right: spacing.sm },
});
