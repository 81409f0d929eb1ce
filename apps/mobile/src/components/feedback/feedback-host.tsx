import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform, StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";
import { useFeedbackStore } from "@/store/feedback-store";
import { radii } from "@/theme/tokens";
import { Button, Dialog, Text } from "../ui";
import { FailureMessage } from "./failure-message";

const TOAST_DURATION_MS = 3000;
const ACTION_TOAST_DURATION_MS = 8000;

/** Snackbar dismisses itself after its action, which may have shown a newer toast. */
function dismissToast(sequenceNumber: number): void {
  if (useFeedbackStore.getState().toast?.sequenceNumber === sequenceNumber) useFeedbackStore.setState({ toast: null });
}

function dismissFailure(): void {
  useFeedbackStore.setState({ failure: null });
}

/** Renders the toast, confirmation and failure that the feedback store holds. */
export function FeedbackHost(): ReactNode {
  const { t } = useTranslation();
  const { toast, confirmation, failure } = useFeedbackStore();

  useEffect(() => {
    // Unlike a modal, the iOS overlay leaves the keyboard open, and the keyboard would cover its buttons.
    if (Platform.OS === "ios" && (confirmation || failure)) Keyboard.dismiss();
  }, [confirmation, failure]);

  return (
    <>
      {toast && (
        <Snackbar
          key={toast.sequenceNumber}
          visible
          action={toast.action}
          duration={toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS}
          onDismiss={() => dismissToast(toast.sequenceNumber)}
          wrapperStyle={styles.toastWrapper}
          style={styles.toast}
        >
          {toast.message}
        </Snackbar>
      )}
      {confirmation && (
        <Dialog
          isTopmost
          title={confirmation.title}
          onDismiss={() => confirmation.resolve(false)}
          actions={
            <>
              <Button
                label={confirmation.cancelLabel ?? t("common.cancel")}
                onPress={() => confirmation.resolve(false)}
              />
              <Button
                variant={confirmation.isDestructive ? "danger" : "primary"}
                label={confirmation.confirmLabel}
                onPress={() => confirmation.resolve(true)}
              />
            </>
          }
        >
          <Text>{confirmation.message}</Text>
        </Dialog>
      )}
      {failure && (
        <Dialog isTopmost title={t("common.actionFailed")} onDismiss={dismissFailure}>
          <FailureMessage
            error={failure.error}
            screenName={failure.screenName}
            onRetry={() => {
              dismissFailure();
              failure.retry();
            }}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Clears the bottom bar and a form's footer.
  toastWrapper: { bottom: 72, alignSelf: "center", maxWidth: 520 },
  toast: { borderRadius: radii.md },
});
