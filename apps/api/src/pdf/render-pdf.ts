import { runInWorker } from "../workers/run-in-worker";
import type { PdfDocument, RenderedPdf } from "./lay-out-pdf";

/**
 * An A4 document with the company's letterhead and page numbers, in the form that a file response takes.
 * It is laid out on a worker thread, so `document` must hold no function.
 */
export async function renderPdf(document: PdfDocument): Promise<RenderedPdf> {
  const pdf = await runInWorker(document.company.id, "layOutPdf", document);
  return { ...pdf, bytes: Buffer.from(pdf.bytes) };
}
