import { execFileSync } from "node:child_process";
import { findQrCode } from "@traslia/dev/testing/test-images";

const DOTS_PER_INCH = 144;
const MILLIMETRES_PER_INCH = 25.4;

export function extractPageTexts(pdf: Uint8Array): string[] {
  return execFileSync("pdftotext", ["-layout", "-", "-"], { input: pdf, encoding: "utf8" }).split("\f").slice(0, -1);
}

/** Renders the first page and decodes its QR code. */
export async function decodeQrCode(pdf: Uint8Array): Promise<{ text: string; widthMm: number } | null> {
  const image = execFileSync("pdftoppm", ["-png", "-singlefile", "-r", String(DOTS_PER_INCH), "-"], { input: pdf });
  const code = await findQrCode(image);
  if (!code) return null;
  const widthDots = code.location.topRightCorner.x - code.location.topLeftCorner.x;
  return { text: code.data, widthMm: (widthDots / DOTS_PER_INCH) * MILLIMETRES_PER_INCH };
}
