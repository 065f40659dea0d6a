const [arrival] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
let path = arrival && arrival.type !== 'navigate' ? new URL(arrival.name).pathname : undefined;

/** The screen that the browser reloaded or restored, until that has been dealt with. */
export const pageReload = {
  path: (): string | undefined => path,
  forget(): void {
    path = undefined;
  },
};
