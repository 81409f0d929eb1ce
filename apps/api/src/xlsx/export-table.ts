import type { OutgoingFile } from "@traslia/shared/contract/core/binary";
import { MAX_PAGE_SIZE, type Page, type PageQuery } from "@traslia/shared/contract/core/page";
import type { Language } from "@traslia/shared/domain/languages";
import { strToU8, Zip, ZipDeflate } from "fflate";
import type { UserContext, UserSession } from "../db/tenant-context";
import { buildRowXml, buildSheetStartXml, SHEET_END_XML, type CellType, type CellValue } from "./sheet-xml";
import { buildWorkbookParts, CELL_STYLES, SHEET_PATH, XLSX_CONTENT_TYPE, XML_DECLARATION } from "./workbook-parts";

export type TableDefinition<Row> = {
  /** Names the file and its sheet. */
  title: Record<Language, string>;
  columns: readonly {
    heading: Record<Language, string>;
    type: Exclude<CellType, "heading">;
    getValue: (row: Row, language: Language) => CellValue;
  }[];
};

async function* streamWorkbook(title: string, sheetChunks: AsyncIterable<string>): AsyncGenerator<Uint8Array> {
  const outputChunks: Uint8Array[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    outputChunks.push(chunk);
  });

  function addEntry(path: string): ZipDeflate {
    const entry = new ZipDeflate(path, { level: 3 });
    archive.add(entry);
    return entry;
  }

  for (const [path, xml] of Object.entries(buildWorkbookParts(title))) {
    addEntry(path).push(strToU8(XML_DECLARATION + xml), true);
  }
  const sheet = addEntry(SHEET_PATH);
  for await (const xml of sheetChunks) {
    sheet.push(strToU8(xml));
    yield* outputChunks.splice(0);
  }
  sheet.push(strToU8(SHEET_END_XML), true);
  archive.end();
  yield* outputChunks;
}

/**
 * Streams a table as xlsx, holding one page in memory. Each page is read in its own transaction, so a slow download
 * holds no connection. The first is read before the response starts, so its errors keep their status.
 */
export async function exportTable<Row>(
  session: UserSession,
  { title, columns }: TableDefinition<Row>,
  language: Language,
  listRows: (context: UserContext, pageQuery: PageQuery) => Promise<{ items: Row[] } & Partial<Page<Row>>>,
): Promise<OutgoingFile> {
  const readPage = (cursor?: string) =>
    session.runInTransaction(async (context) => ({
      ...(await listRows(context, { limit: MAX_PAGE_SIZE, cursor })),
      timeZone: context.company.timeZone,
    }));
  let page = await readPage();
  let rowNumber = 1;

  function buildDataRowXml(row: Row): string {
    const cells = columns.map(({ type, getValue }) => ({ type, value: getValue(row, language) }));
    return buildRowXml(++rowNumber, cells, page.timeZone);
  }

  async function* streamSheet(): AsyncGenerator<string> {
    const headings = columns.map(({ heading }) => ({ type: "heading" as const, value: heading[language] }));
    const widths = columns.map(({ type, heading }) => Math.max(CELL_STYLES[type].width, heading[language].length + 2));
    yield buildSheetStartXml(widths) + buildRowXml(1, headings, page.timeZone);
    while (true) {
      yield page.items.map(buildDataRowXml).join("");
      if (!page.nextCursor) return;
      page = await readPage(page.nextCursor);
    }
  }

  return {
    bytes: streamWorkbook(title[language], streamSheet()),
    fileName: `${title[language]}.xlsx`,
    contentType: XLSX_CONTENT_TYPE,
  };
}
