/** Browsers provide no location in the background. */
export function defineLocationTask(): void {}
