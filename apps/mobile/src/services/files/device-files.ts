import type { FileContent, LocalFile } from "@traslia/shared/contract/core/binary";
import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

const DIRECTORY_NAME = "downloads";

/** Writes `content` to the cache directory, which the system may empty at any time. */
export async function createTemporaryFile({ bytes, fileName, contentType }: FileContent): Promise<LocalFile> {
  const file = new File(Paths.cache, DIRECTORY_NAME, randomUUID(), fileName);
  file.create({ intermediates: true });
  await file.write(bytes);
  return { uri: file.uri, name: fileName, type: contentType };
}

export async function deleteTemporaryFiles(): Promise<void> {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

/** Opens the system's sheet, from which the user views, prints, saves or sends `file`. */
export function presentFile({ uri, name, type }: LocalFile): Promise<void> {
  return shareAsync(uri, { mimeType: type, dialogTitle: name });
}

/** The value to append to `FormData`. React Native reads the file from its URI. */
export function createFormPart(file: LocalFile): Promise<Blob | LocalFile> {
  return Promise.resolve(file);
}
