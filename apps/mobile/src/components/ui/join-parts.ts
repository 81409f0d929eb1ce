/** Joins the parts that are present with the middle dot that subtitles use. */
export function joinParts(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}
