/** A fatal error ends the process, so the listener gets this long to finish first. */
const FATAL_GRACE_MS = 1500;

/** Returns a function that stops listening. */
export function onUncaughtError(listener: (error: unknown) => Promise<void>): () => void {
  const usual = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    const grace = new Promise((resolve) => setTimeout(resolve, isFatal ? FATAL_GRACE_MS : 0));
    void Promise.race([listener(error), grace]).then(() => setTimeout(() => usual(error, isFatal)));
  });
  return () => ErrorUtils.setGlobalHandler(usual);
}
