import { Linking } from "react-native";

let isConsumed = false;

/** The system keeps reporting the URL that launched the app, and every sign-in or sign-out mounts a new navigator. */
export function consumeLaunchUrl(): Promise<string | null | undefined> | null {
  if (isConsumed) return null;
  isConsumed = true;
  return Linking.getInitialURL();
}

/** Android can mount the app again in the same process, with another URL. */
export function resetLaunchUrl(): void {
  isConsumed = false;
}
