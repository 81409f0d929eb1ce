import { importEndpoints, type ImportPreview } from "@traslia/shared/contract/imports";
import { getLocalDate } from "@traslia/shared/domain/time/local-time";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { OperationProgress } from "@/components/operation-progress";
import { Button, joinParts, Text } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { useOperation } from "@/hooks/use-operation";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useFormatter } from "@/services/i18n/use-formatter";
import { showToast } from "@/store/feedback-store";
import { tones } from "@/theme/tokens";
import { hasColumn } from "../inspect-preview";

const SCREEN_BY_KIND = { drivers: "Drivers", vehicles: "Vehicles", clients: "Clients" } as const;
const COUNT_NAMES = [
  ["new", "createdCount"],
  ["changed", "updatedCount"],
  ["cancelled", "cancelledCount"],
  ["invalid", "errorCount"],
] as const;

type Props = { preview: ImportPreview; isDisabled: boolean };

export function ApplySection({ preview, isDisabled }: Props): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useFormatter();
  const openScreen = useOpenScreen();
  const operation = useOperation(importEndpoints.apply);
  const { id, kind, rows, errorCount, options } = preview;
  const effectiveRows = rows.filter(({ status }) => status !== "invalid" && status !== "unchanged");
  const isVatUndecided = hasColumn(preview, "price") && options.pricesIncludeVat === undefined;

  const application = useAction(async () => {
    const counts = await operation.run({ params: { id }, body: {} });
    if (!counts) return;
    const summaries = COUNT_NAMES.map(
      ([status, name]) => counts[name] > 0 && t(`imports.counts.${status}`, { rowCount: counts[name] }),
    );
    showToast(joinParts(t("imports.applied"), ...summaries));
    const [firstStart] = effectiveRows.flatMap(({ trip }) => trip?.start ?? []).sort();
    if (kind === "services") openScreen("Agenda", { date: getLocalDate(firstStart!, timeZone) });
    else openScreen(SCREEN_BY_KIND[kind]);
  });

  if (application.isPending) return <OperationProgress operation={operation} label={t("imports.applying")} />;
  return (
    <>
      {isVatUndecided && (
        <Text variant="detail" color={tones.warning.text}>
          {t("imports.vatRequired")}
        </Text>
      )}
      {errorCount > 0 && (
        <Text variant="detail" color={tones.error.text}>
          {t("imports.skippedErrors", { count: errorCount })}
        </Text>
      )}
      <Button
        variant="primary"
        label={
          effectiveRows.length > 0 ? t("imports.apply", { count: effectiveRows.length }) : t("imports.nothingToApply")
        }
        isDisabled={isDisabled || isVatUndecided || effectiveRows.length === 0}
        onPress={application.run}
      />
    </>
  );
}
