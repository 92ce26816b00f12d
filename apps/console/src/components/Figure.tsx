import { Group, Paper, Text } from '@mantine/core';
import type { ReactNode } from 'react';

interface Props {
  label: string;
  value: ReactNode;
  detail?: string;
  /** An action on the figure. */
  children?: ReactNode;
}

/** A headline number. */
export function Figure({ label, value, detail, children }: Props): ReactNode {
  return (
    <Paper role="group" aria-label={label} withBorder bg="var(--raised)" px="md" py="sm" miw={0}>
      <Group justify="space-between">
        <div style={{ minWidth: 0 }}>
          <Text c="dimmed">{label}</Text>
          <Text fz={24} fw={600} lh={1.35}>
            {value}
          </Text>
          <Text size="xs" c="dimmed">
            {detail}
          </Text>
        </div>
        {children}
      </Group>
    </Paper>
  );
}
