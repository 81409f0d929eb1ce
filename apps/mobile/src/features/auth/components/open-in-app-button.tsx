import { openURL } from "expo-linking";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Button } from "@/components/ui";

/** In a phone's browser, opens the current URL in the installed app. */
export function OpenInAppButton(): ReactNode {
  const { t } = useTranslation();
  if (Platform.OS !== "web" || !/Android|iPhone|iPad/.test(navigator.userAgent)) return null;
  return (
    <Button
      icon="phone-portrait-outline"
      label={t("auth.openInApp")}
      onPress={() => void openURL(`traslia:/${location.pathname}${location.search}`)}
    />
  );
}
