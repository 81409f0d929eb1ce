import { fileEndpoints } from "@traslia/shared/contract/files";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAction } from "@/hooks/use-action";
import { useApiQuery } from "@/services/api/queries";
import { openApiFile } from "@/services/files/open-api-file";
import { Button, Dialog, Touchable } from "../ui";
import { AuthorizedImage } from "./authorized-image";
import { ThumbnailTile } from "./thumbnail-tile";

type Props = { fileId: string; label: string };

/** A press enlarges an image or opens a PDF. */
export function FileThumbnail({ fileId, label }: Props): ReactNode {
  const { t } = useTranslation();
  const [isEnlarged, setEnlarged] = useState(false);
  const request = { params: { id: fileId } };
  const { data: file } = useApiQuery(fileEndpoints.getMetadata, request, { staleTime: Infinity });
  const opening = useAction(() => openApiFile(fileEndpoints.download, request));
  const isPdf = file?.contentType === "application/pdf";

  return (
    <>
      <Touchable
        aria-label={t("files.view", { label })}
        disabled={opening.isPending}
        onPress={() => (isPdf ? opening.run() : setEnlarged(true))}
      >
        <ThumbnailTile uri={file?.thumbnailUrl} icon={isPdf ? "document-text-outline" : undefined} />
      </Touchable>
      {isEnlarged && (
        <Dialog
          title={label}
          onDismiss={() => setEnlarged(false)}
          actions={<Button icon="download-outline" label={t("files.download")} onPress={opening.run} />}
        >
          <AuthorizedImage fileId={fileId} label={label} style={styles.image} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  image: { width: "100%", aspectRatio: 3 / 4 },
});
