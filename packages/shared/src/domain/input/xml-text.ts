/** `text` on one line, without the characters that XML forbids, cut to `maxLength` code points. */
export function toXmlText(text: string, maxLength: number): string {
  return [...text.replace(/[\p{Cc}\ufffe\uffff]+/gu, " ")].slice(0, maxLength).join("").trim();
}
