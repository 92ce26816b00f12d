export function onUncaughtError(listener: (error: unknown) => Promise<void>): () => void {
  const listening = new AbortController();
  const { signal } = listening;
  // Warnings such as a ResizeObserver loop also arrive as error events, with nothing thrown.
  window.addEventListener('error', ({ error }) => error && listener(error), { signal });
  window.addEventListener('unhandledrejection', ({ reason }) => listener(reason), { signal });
  return () => listening.abort();
}
