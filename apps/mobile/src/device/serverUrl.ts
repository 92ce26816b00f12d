import { NativeModules } from 'react-native';

/** In Expo Go and in any development build, the machine that serves the JavaScript also runs the backend. */
function developmentHost(): string {
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  return /^https?:\/\/([^/]+?)(:\d+)?\//.exec(scriptURL)?.[1] ?? 'localhost';
}

export const serverUrl: string =
  process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/$/, '') ||
  `http://${developmentHost()}:${process.env.EXPO_PUBLIC_SERVER_PORT || 4000}`;
