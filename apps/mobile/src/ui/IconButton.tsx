import { t } from '@errand/messages';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CountBadge } from './Badge';
import { buttonLooks } from './Button';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Touchable } from './Touchable';
import { useTheme } from './theme';
import { floatingShadow, radius, size } from './tokens';

const looks = {
  ...buttonLooks,
  plain: { ground: undefined, ink: 'text' },
  surface: { ground: 'surface', ink: 'text' },
  floating: { ground: 'raised', ink: 'text' },
} as const;

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof looks;
  disabled?: boolean;
  /** How many unread things lie behind the button. */
  count?: number;
};

export function IconButton({ icon, label, onPress, variant = 'plain', disabled, count }: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const { ground, ink } = looks[variant];
  return (
    <Touchable
      label={count ? t('ui.unread', { label, unread: count }) : label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        ground && { backgroundColor: colors[ground] },
        variant === 'floating' && { boxShadow: floatingShadow },
        disabled && { opacity: 0.4 },
      ]}
    >
      <Icon name={icon} color={ink} size={22} />
      {count ? <CountBadge count={count} style={styles.count} /> : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: { position: 'absolute', top: 0, right: 0 },
});
