import type { LocalFile } from "@traslia/shared/contract/core/binary";
import { fileEndpoints, type FilePurpose } from "@traslia/shared/contract/files";
import { InvalidInput } from "@traslia/shared/domain/input/parse-result";
import { randomUUID } from "expo-crypto";
import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { callApi } from "@/services/api/call-api";
import type { FieldProps } from "../form/field-frame";
import { FilePicker } from "./file-picker";
import { FileThumbnail } from "./file-thumbnail";

type Props<Values extends FieldValues> = FieldProps<Values> & { purpose: FilePurpose };

/** Uploads a photo or PDF as soon as it is picked. The field's value is the stored file's id, or null. */
export function FileField<Values extends FieldValues>({ control, name, purpose, ...props }: Props<Values>): ReactNode {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });

  async function uploadFile(file: LocalFile): Promise<void> {
    // An invalid value keeps the form from being saved without the file.
    onChange(new InvalidInput("UPLOAD_PENDING"));
    try {
      onChange((await callApi(fileEndpoints.upload, { body: { id: randomUUID(), purpose, file } })).id);
    } catch (error) {
      onChange(null);
      throw error;
    }
  }

  return (
    <FilePicker
      {...props}
      error={fieldState.error?.message}
      // A photo becomes a JPEG, which would drop a logo's transparency.
      sources={purpose === "logo" ? ["originalImage"] : ["camera", "library", "document"]}
      preview={typeof value === "string" && <FileThumbnail fileId={value} label={props.label} />}
      onPick={uploadFile}
      onRemove={() => onChange(null)}
    />
  );
}
