import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Row } from './layout';
import { Text } from './Text';
import { useTheme } from './theme';

function initials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/^\p{L}/u) ?? []);
  return letters.slice(0, 2).join('').toUpperCase();
}

type AvatarProps = { name: string; photoUrl?: string | null; size?: number };

/** The initials lie under the photo, so they show while it loads and when it fails. */
export function Avatar({ name, photoUrl, size = 48 }: AvatarProps): ReactNode {
  const backgroundColor = useTheme().colors.accentSoft;
  const circle = { width: size, height: size, borderRadius: size / 2, backgroundColor };
  return (
    <Row aria-hidden justify="center" style={[circle, { overflow: 'hidden' }]}>
      <Text bold color="accent" allowFontScaling={false} style={{ fontSize: size * 0.36, lineHeight: size / 2 }}>
        {initials(name)}
      </Text>
      {photoUrl ? <Image source={{ uri: photoUrl }} style={StyleSheet.absoluteFill} /> : null}
    </Row>
  );
}
