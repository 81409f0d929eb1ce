import { setStringAsync } from "expo-clipboard";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, Share } from "react-native";
import { useAction } from "@/hooks/use-action";
import { showToast } from "@/store/feedback-store";
import { FieldRow } from "./form";
import { Button, Text } from "./ui";

type Props = { url: string; shareMessage?: string };

export function CopyableLink({ url, shareMessage }: Props): ReactNode {
  const { t } = useTranslation();
  const isSharingAvailable = Platform.OS !== "web" || "share" in navigator;
  const copy = useAction(async () =>
    showToast(t((await setStringAsync(url)) ? "users.linkCopied" : "users.linkNotCopied")),
  );

  return (
    <>
      <Text selectable variant="detail">
        {url}
      </Text>
      <FieldRow>
        <Button icon="copy-outline" label={t("users.copyLink")} onPress={copy.run} />
        {shareMessage !== undefined && isSharingAvailable && (
          <Button
            icon="share-outline"
            label={t("common.share")}
            // Browsers reject the promise when the user closes the share sheet.
            onPress={() => void Share.share({ message: shareMessage }).catch(() => undefined)}
          />
        )}
      </FieldRow>
    </>
  );
}
