import { useMutation } from "@tanstack/react-query";
import type { LocalFile } from "@traslia/shared/contract/core/binary";
import { importEndpoints } from "@traslia/shared/contract/imports";
import { IMPORT_KINDS } from "@traslia/shared/domain/imports/import-fields";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FailureMessage } from "@/components/feedback";
import { TextField } from "@/components/form";
import { Button, Card, Notice, Screen, Text } from "@/components/ui";
import { AgencySelectField } from "@/features/customers";
import { useAction } from "@/hooks/use-action";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { isCodedError } from "@/services/api/api-error";
import { callApi } from "@/services/api/call-api";
import { createTemporaryFile } from "@/services/files/device-files";
import { describeFirstCause } from "@/services/i18n/describe-error";
import { FileDropZone } from "../components/file-drop-zone";
import { cachePreview } from "../hooks/use-import-preview";

type Props = { kind?: string };

export function ImportScreen(params: Props): ReactNode {
  const { t } = useTranslation();
  const replaceScreen = useOpenScreen("replace");
  const kind = IMPORT_KINDS.find((name) => name === params.kind) ?? "services";
  const { control } = useForm<{ agencyId?: string | null; cells?: string }>();
  const { agencyId, cells = "" } = useWatch({ control });

  const upload = useMutation({
    networkMode: "always",
    mutationFn: (file: Blob | LocalFile) => callApi(importEndpoints.create, { body: { file, kind, agencyId } }),
    onSuccess: cachePreview,
  });
  const uploadFile = (file: Blob | LocalFile): void =>
    upload.mutate(file, { onSuccess: ({ id }) => replaceScreen("ImportPreview", { id }) });
  const cellUpload = useAction(async () => {
    const bytes = new TextEncoder().encode(cells);
    uploadFile(await createTemporaryFile({ bytes, fileName: t("imports.pastedCells"), contentType: "text/plain" }));
  });

  return (
    <Screen title={t(`imports.titles.${kind}`)}>
      {kind === "services" && (
        <Card>
          <AgencySelectField
            control={control}
            name="agencyId"
            emptyLabel={t("services.noAgency")}
            hint={t("imports.agencyHint")}
          />
        </Card>
      )}
      <FileDropZone isLoading={upload.isPending} onPick={uploadFile} />
      {upload.isError &&
        (isCodedError(upload.error) && upload.error.details.fields ? (
          <Notice tone="error" message={describeFirstCause(upload.error)} />
        ) : (
          <FailureMessage error={upload.error} onRetry={() => uploadFile(upload.variables)} />
        ))}
      <Card>
        <TextField
          control={control}
          name="cells"
          kind="multiline"
          autoCorrect={false}
          label={t("imports.pasteCells")}
          placeholder={t("imports.pastePlaceholder")}
        />
        {cells.trim() !== "" && (
          <Button label={t("imports.preview")} isLoading={upload.isPending} onPress={cellUpload.run} />
        )}
      </Card>
      <Text variant="detail">{`${t(`imports.columnHints.${kind}`)} ${t("imports.previewHint")}`}</Text>
    </Screen>
  );
}
