import { renderRouter } from 'expo-router/testing-library';

/** The router's helper turns on fake timers, under which no real request would finish. */
export function renderRoutes(routes, options) {
  const rendered = renderRouter(routes, options);
  jest.useRealTimers();
  return rendered;
}
