function openCache(): Promise<Cache> {
  return caches.open("traslia:files");
}

async function findFile(name: string): Promise<Response | undefined> {
  return (await openCache()).match(`/${name}`);
}

async function writeFile(name: string, content: BodyInit): Promise<void> {
  await (await openCache()).put(`/${name}`, new Response(content));
}

export const writeDurableText: (name: string, text: string) => Promise<void> = writeFile;

export async function readDurableText(name: string): Promise<string | undefined> {
  return (await findFile(name))?.text();
}

export async function copyToDurableFile(sourceUri: string, name: string): Promise<void> {
  await writeFile(name, await (await fetch(sourceUri)).blob());
}

export async function findDurableFileUri(name: string): Promise<string | undefined> {
  const file = await findFile(name);
  return file && URL.createObjectURL(await file.blob());
}

export async function deleteDurableFile(name: string): Promise<void> {
  await (await openCache()).delete(`/${name}`);
}
