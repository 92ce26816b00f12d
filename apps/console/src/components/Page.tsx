import { tc } from '@errand/messages/console';
import { Box, Group, Paper, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactNode } from 'react';

export function usePageTitle(page: string): void {
  useDocumentTitle(tc('shell.title', { page }));
}

interface PageProps {
  title: string;
  /** Beside the title, such as a status. */
  badges?: ReactNode;
  description?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, badges, description, actions, children }: PageProps): ReactNode {
  usePageTitle(title);
  return (
    <Stack gap="md" p="lg" maw={1360} mx="auto">
      <Group justify="space-between" align="flex-start">
        <Box miw={0}>
          <Group gap="sm">
            <Title order={1} miw={0}>
              {title}
            </Title>
            {badges}
          </Group>
          {description && (
            <Text c="dimmed" component="div" mt={2}>
              {description}
            </Text>
          )}
        </Box>
        {actions && <Group gap="xs">{actions}</Group>}
      </Group>
      {children}
    </Stack>
  );
}

interface PanelProps {
  title?: string;
  aside?: ReactNode;
  /** For a table or a map, which runs to the edges. */
  isFlush?: boolean;
  children: ReactNode;
}

export function Panel({ title, aside, isFlush, children }: PanelProps): ReactNode {
  return (
    <Paper component="section" aria-label={title} withBorder bg="var(--raised)" miw={0} style={{ overflow: 'clip' }}>
      {title && (
        <Group justify="space-between" px="md" pt="sm" pb={isFlush ? 'xs' : 0}>
          <Title order={2}>{title}</Title>
          {aside}
        </Group>
      )}
      <Box p={isFlush ? 0 : 'md'} pt={title && !isFlush ? 'xs' : undefined}>
        {children}
      </Box>
    </Paper>
  );
}
