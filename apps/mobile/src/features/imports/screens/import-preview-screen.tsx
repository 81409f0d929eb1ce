import { importEndpoints, type ImportOptions } from "@traslia/shared/contract/imports";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary } from "@/components/feedback";
import { Button, Screen } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { callApi } from "@/services/api/call-api";
import { ApplySection } from "../components/apply-section";
import { ColumnsCard } from "../components/columns-card";
import { OptionsCard } from "../components/options-card";
import { PreviewRows } from "../components/preview-rows";
import { cachePreview, useImportPreview } from "../hooks/use-import-preview";

type Props = { id: string };

export function ImportPreviewScreen({ id }: Props): ReactNode {
  const { t } = useTranslation();
  const replaceScreen = useOpenScreen("replace");
  const query = useImportPreview(id);
  const correction = useAction((body: ImportOptions) =>
    callApi(importEndpoints.update, { params: { id }, body }).then(cachePreview),
  );
  const removal = useAction(async () => {
    await callApi(importEndpoints.remove, { params: { id } });
    replaceScreen("Import", { kind: query.data?.kind });
  });

  return (
    <Screen
      title={t("imports.preview")}
      subtitle={query.data?.fileName}
      actions={query.data && <Button label={t("common.discard")} isLoading={removal.isPending} onPress={removal.run} />}
      footer={query.data && <ApplySection preview={query.data} isDisabled={correction.isPending} />}
    >
      <QueryBoundary query={query}>
        {(preview) => (
          <>
            <OptionsCard preview={preview} isDisabled={correction.isPending} onChange={correction.run} />
            <ColumnsCard preview={preview} isDisabled={correction.isPending} onChange={correction.run} />
            <PreviewRows preview={preview} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
