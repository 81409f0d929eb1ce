/** A browser runs no code of a closed page. */
export function registerBackgroundSync(): void {}
