import type { FileContent, LocalFile } from "@traslia/shared/contract/core/binary";

/** The object URL is valid until the page unloads. */
export function createTemporaryFile({ bytes, fileName, contentType: type }: FileContent): Promise<LocalFile> {
  return Promise.resolve({ uri: URL.createObjectURL(new Blob([bytes as BlobPart], { type })), name: fileName, type });
}

export function presentFile({ uri, name }: LocalFile): Promise<void> {
  Object.assign(document.createElement("a"), { href: uri, download: name }).click();
  return Promise.resolve();
}

export async function createFormPart({ uri, name, type }: LocalFile): Promise<Blob> {
  return new File([await (await fetch(uri)).blob()], name, { type });
}
