import { Grid } from '@mantine/core';
import type { ReactNode } from 'react';

interface ColumnsProps {
  /** The first column's share, in twelfths. */
  split?: number;
  children: [ReactNode, ReactNode];
}

/** Two panels side by side, or stacked in a narrow window. */
export function Columns({ split = 7, children: [first, second] }: ColumnsProps): ReactNode {
  return (
    <Grid>
      <Grid.Col span={{ base: 12, md: split }} miw={0}>
        {first}
      </Grid.Col>
      <Grid.Col span={{ base: 12, md: 12 - split }} miw={0}>
        {second}
      </Grid.Col>
    </Grid>
  );
}
