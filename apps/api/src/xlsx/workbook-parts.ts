export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';
export const SPREADSHEET_NAMESPACE = "http://schemas.openxmlformats.org/spreadsheetml/2006/main";
export const SHEET_PATH = "xl/worksheets/sheet1.xml";

const PACKAGE_NAMESPACE = "http://schemas.openxmlformats.org/package/2006";
const RELATIONSHIP_NAMESPACE = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";
const CONTENT_TYPE_PREFIX = "application/vnd.openxmlformats-officedocument.spreadsheetml";
const FIRST_CUSTOM_FORMAT_ID = 164;

export const XLSX_CONTENT_TYPE = `${CONTENT_TYPE_PREFIX}.sheet`;

/** `styleIndex` is the position in `cellXfs`, after the default style. The format `@` keeps an edited cell as text. */
export const CELL_STYLES = {
  heading: { styleIndex: 1, format: "@", width: 0 },
  text: { styleIndex: 2, format: "@", width: 28 },
  number: { styleIndex: 3, format: "General", width: 12 },
  amount: { styleIndex: 4, format: "#,##0.00 &quot;€&quot;", width: 16 },
  date: { styleIndex: 5, format: "dd/mm/yyyy", width: 12 },
  instant: { styleIndex: 6, format: "dd/mm/yyyy hh:mm", width: 18 },
};

function buildRelationships(targetsByType: Record<string, string>): string {
  const relationships = Object.entries(targetsByType).map(
    ([type, target], index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="${PACKAGE_NAMESPACE}/relationships">${relationships.join("")}</Relationships>`;
}

function buildStyles(): string {
  const styles = Object.values(CELL_STYLES);
  const numberFormats = styles.map(
    ({ format }, index) => `<numFmt numFmtId="${FIRST_CUSTOM_FORMAT_ID + index}" formatCode="${format}"/>`,
  );
  const cellFormats = styles.map((style, index) => {
    const fontId = style === CELL_STYLES.heading ? 1 : 0;
    return `<xf numFmtId="${FIRST_CUSTOM_FORMAT_ID + index}" fontId="${fontId}" applyNumberFormat="1" applyFont="1"/>`;
  });
  const font = '<sz val="11"/><name val="Calibri"/>';
  return `<styleSheet xmlns="${SPREADSHEET_NAMESPACE}">
    <numFmts>${numberFormats.join("")}</numFmts>
    <fonts><font>${font}</font><font><b/>${font}</font></fonts>
    <fills><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
    <borders><border/></borders>
    <cellStyleXfs><xf/></cellStyleXfs>
    <cellXfs><xf/>${cellFormats.join("")}</cellXfs>
    <cellStyles><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
  </styleSheet>`;
}

/** The XML of every part of a one-sheet workbook except the sheet, by path. */
export function buildWorkbookParts(title: string): Record<string, string> {
  const sheetName = title.replace(/[^\p{L}\d -]/gu, "").slice(0, 31);
  return {
    "[Content_Types].xml": `<Types xmlns="${PACKAGE_NAMESPACE}/content-types">
      <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
      <Default Extension="xml" ContentType="application/xml"/>
      <Override PartName="/xl/workbook.xml" ContentType="${CONTENT_TYPE_PREFIX}.sheet.main+xml"/>
      <Override PartName="/xl/styles.xml" ContentType="${CONTENT_TYPE_PREFIX}.styles+xml"/>
      <Override PartName="/${SHEET_PATH}" ContentType="${CONTENT_TYPE_PREFIX}.worksheet+xml"/>
    </Types>`,
    "_rels/.rels": buildRelationships({ officeDocument: "xl/workbook.xml" }),
    "xl/_rels/workbook.xml.rels": buildRelationships({ worksheet: "worksheets/sheet1.xml", styles: "styles.xml" }),
    "xl/workbook.xml": `<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}">
      <bookViews><workbookView/></bookViews>
      <sheets><sheet name="${sheetName}" sheetId="1" r:id="rId1"/></sheets>
    </workbook>`,
    "xl/styles.xml": buildStyles(),
  };
}
