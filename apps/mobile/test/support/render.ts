import { renderRouter } from 'expo-router/testing-library';

/** Renders routes on real timers, which requests to a real server need. */
export function renderRoutes(routes, options) {
  const rendered = renderRouter(routes, options);
  jest.useRealTimers();
  return rendered;
}
