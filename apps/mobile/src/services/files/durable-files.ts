import { File, Paths } from "expo-file-system";

// Callers keep names instead of URIs, because iOS moves the document directory when the app is updated.
function getFile(name: string): File {
  return new File(Paths.document, name);
}

/** Writes to a temporary file first, so that an interrupted write keeps the previous content. */
export async function writeDurableText(name: string, text: string): Promise<void> {
  const temporaryFile = getFile(`${name}.tmp`);
  temporaryFile.create({ overwrite: true });
  await temporaryFile.write(text);
  await temporaryFile.move(getFile(name), { overwrite: true });
}

export async function readDurableText(name: string): Promise<string | undefined> {
  const file = getFile(name);
  return file.exists ? file.text() : undefined;
}

export function copyToDurableFile(sourceUri: string, name: string): Promise<void> {
  return new File(sourceUri).copy(getFile(name), { overwrite: true });
}

export async function findDurableFileUri(name: string): Promise<string | undefined> {
  const file = getFile(name);
  return file.exists ? file.uri : undefined;
}

export async function deleteDurableFile(name: string): Promise<void> {
  const file = getFile(name);
  if (file.exists) file.delete();
}
