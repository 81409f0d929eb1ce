/** The phone apps contain their own code and assets. */
export function registerServiceWorker(): void {}
