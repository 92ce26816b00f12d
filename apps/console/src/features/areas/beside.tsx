import { Box, Group } from '@mantine/core';
import type { ReactNode } from 'react';

/** An `inputContainer` that keeps buttons level with the input, between its label and its error. */
export function beside(buttons: ReactNode): (input: ReactNode) => ReactNode {
  return (input) => (
    <Group gap="xs" align="flex-start">
      <Box flex={1} miw={160}>
        {input}
      </Box>
      {buttons}
    </Group>
  );
}
