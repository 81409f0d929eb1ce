/** The API serves the web build. */
export function getDefaultServerUrl(): string {
  return window.location.origin;
}
