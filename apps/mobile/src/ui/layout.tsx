import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { Text } from './Text';
import { useTheme } from './theme';
import { type Space, space } from './tokens';

type FlexProps = ViewProps & {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
};

export function Column({ gap = 'md', align, justify, grow, style, ...rest }: FlexProps): ReactNode {
  const flow = { gap: space[gap], alignItems: align, justifyContent: justify };
  return <View style={[flow, grow && { flex: 1 }, style]} {...rest} />;
}

export function Row({ align = 'center', wrap, style, ...rest }: FlexProps & { wrap?: boolean }): ReactNode {
  return <Column align={align} style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]} {...rest} />;
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.line }} />;
}

type SectionProps = { title: string; action?: ReactNode; gap?: Space; children: ReactNode };

export function Section({ title, action, gap, children }: SectionProps): ReactNode {
  return (
    <Column>
      <Row justify="space-between">
        <Text variant="section">{title}</Text>
        {action}
      </Row>
      <Column gap={gap}>{children}</Column>
    </Column>
  );
}
