import type { LocalFile } from "@traslia/shared/contract/core/binary";
import { useIsFocused } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, Column, Icon, Text } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { useBrowserEvent } from "@/hooks/use-browser-event";
import { pickDocument } from "@/services/files/pick-document";
import { useScreenFrame } from "@/theme/screen-frame";
import { colors, radii, spacing } from "@/theme/tokens";

/** Windows reports a CSV file as the legacy Excel type. */
const MIME_TYPES = [
  "text/*",
  "text/csv",
  "application/vnd.ms-excel",
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
];

type Props = { isLoading: boolean; onPick: (file: Blob | LocalFile) => void };

/** In a browser, a file may be dropped anywhere on the page. */
export function FileDropZone({ isLoading, onPick }: Props): ReactNode {
  const { t } = useTranslation();
  const { isSidePanel } = useScreenFrame();
  const isFocused = useIsFocused();
  const [isDraggedOver, setDraggedOver] = useState(false);
  const picker = useAction(async () => {
    const file = await pickDocument(MIME_TYPES);
    if (file) onPick(file);
  });

  function handleDragEvent(event: DragEvent): void {
    if (!event.dataTransfer?.types.includes("Files")) return;
    event.preventDefault();
    setDraggedOver(event.type === "dragover");
    const file = event.dataTransfer.files[0];
    if (event.type === "drop" && file && !isLoading) onPick(file);
  }
  useBrowserEvent("dragover", handleDragEvent, isFocused);
  useBrowserEvent("dragleave", handleDragEvent, isFocused);
  useBrowserEvent("drop", handleDragEvent, isFocused);

  return (
    <Column gap="sm" style={[styles.zone, isDraggedOver && styles.draggedOver]}>
      <Icon name="cloud-upload-outline" size={40} color={colors.primary} />
      {isSidePanel && <Text variant="subheading">{t("imports.dropFile")}</Text>}
      <Text variant="detail">{t("imports.fileHint")}</Text>
      <Button variant="primary" label={t("imports.pickFile")} isLoading={isLoading} onPress={picker.run} />
    </Column>
  );
}

const styles = StyleSheet.create({
  zone: {
    alignItems: "center",
    padding: spacing.xxl,
    backgroundColor: colors.card,
    borderWidth: 2,
    borderStyle: "dashed",
    borderColor: colors.borderStrong,
    borderRadius: radii.lg,
  },
  draggedOver: { backgroundColor: colors.tint, borderColor: colors.primary },
});
