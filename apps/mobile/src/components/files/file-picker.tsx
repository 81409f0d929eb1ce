import type { LocalFile } from "@traslia/shared/contract/core/binary";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { isCodedError } from "@/services/api/api-error";
import { pickDocument } from "@/services/files/pick-document";
import { CameraPermissionError, pickPhoto } from "@/services/files/pick-photo";
import { describeFirstCause } from "@/services/i18n/describe-error";
import { FieldFrame } from "../form/field-frame";
import { Button, Row } from "../ui";

const IMAGE_TYPES = ["image/jpeg", "image/png", "image/webp"];

const SOURCES = {
  camera: { icon: "camera-outline", pickFile: () => pickPhoto("camera") },
  library: { icon: "images-outline", pickFile: () => pickPhoto("library") },
  document: { icon: "attach-outline", pickFile: () => pickDocument([...IMAGE_TYPES, "application/pdf"]) },
  originalImage: { icon: "image-outline", pickFile: () => pickDocument(IMAGE_TYPES) },
} as const;

type Source = keyof typeof SOURCES;

type Props = {
  label: string;
  hint?: string;
  error?: string;
  isDisabled?: boolean;
  sources: readonly Source[];
  /** The current file's thumbnail, if there is one. */
  preview: ReactNode;
  onPick: (file: LocalFile) => Promise<void> | void;
  onRemove: () => void;
};

export function FilePicker({ label, hint, error, isDisabled, sources, preview, onPick, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const [busySource, setBusySource] = useState<Source>();
  const [failureMessage, setFailureMessage] = useState<string>();

  function describeFailure(failure: unknown): string {
    if (failure instanceof CameraPermissionError) return t("files.cameraDenied");
    return isCodedError(failure) ? describeFirstCause(failure) : t("files.unreadable");
  }

  async function pickFromSource(source: Source): Promise<void> {
    setFailureMessage(undefined);
    try {
      const file = await SOURCES[source].pickFile();
      setBusySource(source);
      if (file) await onPick(file);
    } catch (failure) {
      setFailureMessage(describeFailure(failure));
    }
    setBusySource(undefined);
  }

  return (
    <FieldFrame label={label} hint={hint} error={failureMessage ?? error}>
      <Row isWrapping role="group" aria-label={label}>
        {preview}
        {preview ? (
          <Button icon="trash-outline" label={t("files.remove")} isDisabled={isDisabled} onPress={onRemove} />
        ) : (
          sources.map((source) => (
            <Button
              key={source}
              icon={SOURCES[source].icon}
              label={t(`files.source.${source}`)}
              isLoading={busySource === source}
              isDisabled={isDisabled || busySource !== undefined}
              onPress={() => void pickFromSource(source)}
            />
          ))
        )}
      </Row>
    </FieldFrame>
  );
}
