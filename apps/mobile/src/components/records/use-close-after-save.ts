import { useTranslation } from "react-i18next";
import { showToast } from "@/store/feedback-store";
import { useScreenFrame } from "@/theme/screen-frame";

/** The usual `onSuccess` of an editor. */
export function useCloseAfterSave(): () => void {
  const { t } = useTranslation();
  const { goBack } = useScreenFrame();
  return () => {
    showToast(t("common.saved"));
    goBack?.();
  };
}
