import { PassThrough, Readable } from "node:stream";
import type { OutgoingFile } from "@traslia/shared/contract/core/binary";
import { ZipFile } from "yazl";
import type { TenantSession } from "../../db/tenant-context";
import {
  listExportFiles,
  readExportFile,
  readExportPage,
  type ExportFile,
  type ExportTable,
} from "../../repositories/privacy/export-tables";

async function* streamRows(session: TenantSession, table: ExportTable): AsyncGenerator<Buffer> {
  let afterId: string | undefined;
  while (true) {
    const rows = await session.runInTransaction((context) => readExportPage(context, table, afterId));
    if (rows.length === 0) return;
    afterId = rows.at(-1)!.id;
    yield Buffer.from(rows.map(({ json }) => `${json}\n`).join(""));
  }
}

async function* streamFile(session: TenantSession, table: ExportTable, file: ExportFile): AsyncGenerator<Buffer> {
  yield await session.runInTransaction((context) => readExportFile(context, table, file));
}

function getEntryPath(table: ExportTable, { id, columnName, fileName }: ExportFile): string {
  const defaultName = table.name.endsWith("_pdfs") ? "document.pdf" : columnName;
  return `${table.name}/${id}-${(fileName ?? defaultName).replace(/[^\w.]+/g, "-").slice(-100)}`;
}

/**
 * A ZIP with one JSON Lines file per table and one file per binary value. Each page is read on demand in its own
 * transaction, so a slow download holds no connection.
 */
export async function streamArchive(
  session: TenantSession,
  tables: ExportTable[],
  fileName: string,
): Promise<OutgoingFile> {
  const archive = new ZipFile();
  const output = new PassThrough();
  const abortOutput = (error: Error): void => void output.destroy(error);
  const entries: [path: string, chunks: AsyncIterable<Buffer>][] = [];

  await session.runInTransaction(async (context) => {
    for (const table of tables) {
      entries.push([`${table.name}.jsonl`, streamRows(session, table)]);
      for (const file of await listExportFiles(context, table))
        entries.push([getEntryPath(table, file), streamFile(session, table, file)]);
    }
  });
  for (const [path, chunks] of entries) {
    archive.addReadStreamLazy(
      path,
      { compress: path.endsWith(".jsonl"), mtime: session.dependencies.clock.now() },
      (provideStream) => provideStream(null, Readable.from(chunks, { objectMode: false }).on("error", abortOutput)),
    );
  }
  archive.on("error", abortOutput).end();
  return { bytes: archive.outputStream.pipe(output), fileName, contentType: "application/zip" };
}
