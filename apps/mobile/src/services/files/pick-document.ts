import type { LocalFile } from "@traslia/shared/contract/core/binary";
import { getDocumentAsync } from "expo-document-picker";

/** A file of one of `mimeTypes`, or null if the user cancels. */
export async function pickDocument(mimeTypes: string[]): Promise<LocalFile | null> {
  const asset = (await getDocumentAsync({ type: mimeTypes, base64: false })).assets?.[0];
  return asset ? { uri: asset.uri, name: asset.name, type: asset.mimeType || "application/octet-stream" } : null;
}
