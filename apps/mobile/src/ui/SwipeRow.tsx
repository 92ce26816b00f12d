import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import type { IconName } from './icons';
import { Row } from './layout';
import { useTheme } from './theme';
import { radius } from './tokens';

type SwipeRowProps = {
  /** Names the action and its object, such as "Delete Asha". */
  actionLabel: string;
  icon?: IconName;
  onAction: () => void;
  children: ReactNode;
};

/** Swiping left does what the button at the row's end does. */
export function SwipeRow({ actionLabel, icon = 'trash', onAction, children }: SwipeRowProps): ReactNode {
  const { colors } = useTheme();
  const swipeable = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      rightThreshold={64}
      onSwipeableOpen={() => {
        swipeable.current?.close();
        onAction();
      }}
      renderRightActions={() => (
        <Row justify="center" style={{ width: 88, borderRadius: radius.card, backgroundColor: colors.danger }}>
          <Icon name={icon} color="onAccent" size={22} />
        </Row>
      )}
    >
      <Row gap="xs" style={{ backgroundColor: colors.background }}>
        <View style={{ flex: 1 }}>{children}</View>
        <IconButton icon={icon} label={actionLabel} onPress={onAction} />
      </Row>
    </Swipeable>
  );
}
