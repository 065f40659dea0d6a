const maxBlockingMs = 100;

/** Returns a function to await in a long loop, so that progress renders and Cancel responds. */
export function createYielder(): () => Promise<void> {
  let lastYieldMs = Date.now();
  return async () => {
    if (Date.now() - lastYieldMs < maxBlockingMs) return;
    await new Promise((resolve) => setTimeout(resolve));
    lastYieldMs = Date.now();
  };
}
