export function getDefaultServerUrl(): string {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!serverUrl) throw new Error("EXPO_PUBLIC_SERVER_URL must be set when the app is built");
  return new URL(serverUrl).origin;
}
