import jsQR, { type QRCode } from "jsqr";
import sharp, { type Sharp } from "sharp";

export function createTestImage(width = 64, height = 48): Sharp {
  return sharp({ create: { width, height, channels: 3, background: "#C9A227" } });
}

export async function createTestPhoto(): Promise<File> {
  return new File([new Uint8Array(await createTestImage().jpeg().toBuffer())], "photo.jpeg");
}

export async function findQrCode(image: Buffer): Promise<QRCode | null> {
  const { data, info } = await sharp(image).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height);
}
