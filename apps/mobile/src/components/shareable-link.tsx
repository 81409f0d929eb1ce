import { setStringAsync } from "expo-clipboard";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, Share } from "react-native";
import { useAction } from "@/hooks/use-action";
import { showToast } from "@/store/feedback-store";
import { FieldRow } from "./form";
import { Button, Text } from "./ui";

type Props = { url: string; /** The text for the share sheet, including `url`. */ message?: string };

export function ShareableLink({ url, message }: Props): ReactNode {
  const { t } = useTranslation();
  const isSharingAvailable = message !== undefined && (Platform.OS !== "web" || "share" in navigator);
  const copy = useAction(async () =>
    showToast(t((await setStringAsync(url)) ? "users.linkCopied" : "users.linkNotCopied")),
  );

  function shareLink(): void {
    // Browsers reject the promise when the user closes the share sheet.
    Share.share({ message: message! }).catch(() => undefined);
  }

  return (
    <>
      <Text selectable variant="detail">
        {url}
      </Text>
      <FieldRow>
        <Button variant="primary" icon="copy-outline" label={t("users.copyLink")} onPress={copy.run} />
        {isSharingAvailable && <Button icon="share-outline" label={t("common.share")} onPress={shareLink} />}
      </FieldRow>
    </>
  );
}
