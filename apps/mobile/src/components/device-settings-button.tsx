import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking, Platform } from "react-native";
import { useAction } from "@/hooks/use-action";
import { Button } from "./ui";

type Props = { isIconOnly?: boolean };

/** Opens the app's page in the system's settings. Renders nothing in a browser. */
export function DeviceSettingsButton({ isIconOnly }: Props): ReactNode {
  const { t } = useTranslation();
  const { run } = useAction(() => Linking.openSettings());
  if (Platform.OS === "web") return null;

  return <Button isIconOnly={isIconOnly} icon="settings-outline" label={t("common.openSettings")} onPress={run} />;
}
