import Constants from 'expo-constants';

// The machine that serves the JavaScript during development also runs the backend.
const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

export const serverUrl: string =
  process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/$/, '') ||
  `http://${developmentHost}:${process.env.EXPO_PUBLIC_SERVER_PORT || 4000}`;
