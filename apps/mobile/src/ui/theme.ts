import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';
import { type Theme, themes } from './tokens';

/** For what lies over video, which is dark whatever the system's theme. */
export const AlwaysDark = createContext(false);

export function useTheme(): Theme {
  return themes[useColorScheme() === 'dark' || use(AlwaysDark) ? 'dark' : 'light'];
}
