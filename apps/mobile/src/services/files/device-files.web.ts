import type { FileContent, LocalFile } from "@traslia/shared/contract/core/binary";

const objectUrls: string[] = [];

/** The object URL is valid until the page unloads or the user signs out. */
export function createTemporaryFile({ bytes, fileName, contentType: type }: FileContent): Promise<LocalFile> {
  const uri = URL.createObjectURL(new Blob([bytes as BlobPart], { type }));
  objectUrls.push(uri);
  return Promise.resolve({ uri, name: fileName, type });
}

export async function deleteTemporaryFiles(): Promise<void> {
  for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
}

export function presentFile({ uri, name }: LocalFile): Promise<void> {
  Object.assign(document.createElement("a"), { href: uri, download: name }).click();
  return Promise.resolve();
}

export async function createFormPart({ uri, name, type }: LocalFile): Promise<Blob> {
  return new File([await (await fetch(uri)).blob()], name, { type });
}
