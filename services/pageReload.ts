/** Only a browser comes back to the screen that it was on; a phone restarts on Home. */
export const pageReload = { path: (): string | undefined => undefined, forget(): void {} };
