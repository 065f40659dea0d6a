const [arrival] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
let reloadedUrl = arrival?.type === 'navigate' ? undefined : arrival?.name;

/** Whether the browser reloaded or restored this address, until that has been dealt with. */
export const pageReload = {
  isOnReloadedPage: (): boolean => reloadedUrl === location.href,
  forget(): void {
    reloadedUrl = undefined;
  },
};
