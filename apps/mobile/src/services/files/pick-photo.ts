import type { LocalFile } from "@traslia/shared/contract/core/binary";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from "expo-image-picker";

const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 0.7;

export class CameraPermissionError extends Error {}

/** A JPEG that is small enough for a weak connection, or null if the user cancels. */
export async function pickPhoto(source: "camera" | "library"): Promise<LocalFile | null> {
  if (source === "camera" && !(await requestCameraPermissionsAsync()).granted) {
    throw new CameraPermissionError("Camera permission is not granted");
  }
  const launchPicker = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
  const asset = (await launchPicker({ mediaTypes: "images" })).assets?.[0];
  if (!asset) return null;

  const context = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > MAX_SIDE_PIXELS) {
    context.resize(asset.width > asset.height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
  }
  const { uri } = await (await context.renderAsync()).saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return { uri, name: "photo.jpeg", type: "image/jpeg" };
}
