import type { Category } from '@errand/domain';
import { t } from '@errand/messages';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { categoryIcons } from '@/components/categoryIcons';
import { floatingShadow, Icon, Row, radius, space, Text, useTheme } from '@/ui';

const WIDTH = 328;
const HEIGHT = 168;
const PIN = 40;

/** The picture takes what the words and the form leave, so that the field is always in sight. */
const FORM_HEIGHT = 530;
const MIN_HEIGHT = 108;
const MAX_HEIGHT = 220;

const STREETS =
  'M-10 124H340M-10 46H340M44-10V180M124-10V180M222-10V180M286-10V180M124 86H340M-10 20L44 46M222 124L270 180';
const TRAVELLED = 'M44 124H110Q124 124 124 110V100Q124 86 138 86H172';
const AHEAD = 'M172 86H208Q222 86 222 72V60Q222 46 236 46H286';

const errands: { category: Category; x: number; y: number }[] = [
  { category: 'shopping', x: 44, y: 124 },
  { category: 'documents_queue', x: 62, y: 46 },
  { category: 'pickup_drop', x: 268, y: 124 },
];

type PinProps = { x: number; y: number; ground: string; children: ReactNode };

function Pin({ x, y, ground, children }: PinProps): ReactNode {
  const place = { left: `${(100 * x) / WIDTH}%`, top: `${(100 * y) / HEIGHT}%` } as const;
  return (
    <View style={[styles.pin, place, { backgroundColor: ground, borderColor: useTheme().colors.raised }]}>
      {children}
    </View>
  );
}

/** A partner on the way from a shop to a home: what the app does, before any words. */
export function WelcomeScene(): ReactNode {
  const { colors, tints } = useTheme();
  const insets = useSafeAreaInsets();
  const room = useWindowDimensions().height - insets.top - insets.bottom - FORM_HEIGHT;
  if (room < MIN_HEIGHT) return null;
  return (
    <View
      aria-hidden
      style={[styles.scene, { height: Math.min(room, MAX_HEIGHT), backgroundColor: colors.accentSoft }]}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
        <G fill={colors.accent} opacity={0.1}>
          <Rect x={56} y={72} width={56} height={40} rx={8} />
          <Rect x={136} y={136} width={74} height={44} rx={8} />
          <Rect x={234} y={-10} width={40} height={44} rx={8} />
          <Rect x={298} y={98} width={40} height={16} rx={6} />
          <Rect x={136} y={-10} width={74} height={44} rx={8} />
        </G>
        <G fill="none" strokeLinecap="round">
          <Path d={STREETS} stroke={colors.background} strokeWidth={9} opacity={0.85} />
          <Path d={TRAVELLED} stroke={colors.accent} strokeWidth={4} />
          <Path d={AHEAD} stroke={colors.accent} strokeWidth={4} strokeDasharray="0.1 9" />
        </G>
      </Svg>
      {errands.map(({ category, ...place }) => (
        <Pin key={category} {...place} ground={tints[category].ground}>
          <Icon name={categoryIcons[category]} tint={category} size={18} />
        </Pin>
      ))}
      <Pin x={286} y={46} ground={colors.text}>
        <Icon name="house" color="background" size={18} />
      </Pin>
      <Pin x={172} y={86} ground={colors.accent}>
        <Icon name="bike" color="onAccent" />
      </Pin>
      <Row justify="center" style={styles.callout}>
        <View style={[styles.status, { backgroundColor: colors.raised }]}>
          <Text variant="caption" bold allowFontScaling={false}>
            {t('signIn.sceneStatus')}
          </Text>
        </View>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { borderRadius: radius.sheet, overflow: 'hidden' },
  pin: {
    position: 'absolute',
    width: PIN,
    height: PIN,
    margin: -PIN / 2,
    borderRadius: radius.round,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: floatingShadow,
  },
  callout: { position: 'absolute', left: '5%', right: 0, top: '51%', marginTop: -PIN - space.md },
  status: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    boxShadow: floatingShadow,
  },
});
