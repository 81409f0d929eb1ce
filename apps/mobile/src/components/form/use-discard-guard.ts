import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useBrowserEvent } from "@/hooks/use-browser-event";
import { requestConfirmation } from "@/store/feedback-store";
import type { FormSubmission } from "./use-api-form";

/** Asks before the screen or the browser tab closes with unsaved edits. */
export function useDiscardGuard({ isDirty, isSaved }: FormSubmission): void {
  const { t } = useTranslation();
  const navigation = useNavigation();

  useBrowserEvent("beforeunload", (event) => event.preventDefault(), isDirty);
  usePreventRemove(isDirty, ({ data }) => {
    if (isSaved()) return navigation.dispatch(data.action);
    void requestConfirmation({
      title: t("common.discardTitle"),
      message: t("common.discardMessage"),
      confirmLabel: t("common.discard"),
      cancelLabel: t("common.keepEditing"),
      isDestructive: true,
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
}
