/** Lets the first screen load before the worker starts to download the whole app. */
const REGISTRATION_DELAY_MS = 1000;

export function registerServiceWorker(): void {
  window.addEventListener("load", () => {
    setTimeout(() => navigator.serviceWorker.register("/sw.js").catch(console.warn), REGISTRATION_DELAY_MS);
  });
}
