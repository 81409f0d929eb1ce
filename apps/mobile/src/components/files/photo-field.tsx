import type { LocalFile } from "@traslia/shared/contract/core/binary";
import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import type { FieldProps } from "../form/field-frame";
import { FilePicker } from "./file-picker";
import { ThumbnailTile } from "./thumbnail-tile";

/** Needs no connection: the field's value is a `LocalFile`, or null. */
export function PhotoField<Values extends FieldValues>({ control, name, ...props }: FieldProps<Values>): ReactNode {
  const { value, onChange } = useController({ control, name }).field;
  const photo: LocalFile | null | undefined = value;
  return (
    <FilePicker
      {...props}
      sources={["camera", "library"]}
      preview={photo && <ThumbnailTile uri={photo.uri} />}
      onPick={onChange}
      onRemove={() => onChange(null)}
    />
  );
}
