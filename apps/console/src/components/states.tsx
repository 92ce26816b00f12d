import { isRefusal } from '@errand/contract';
import { describeError, t } from '@errand/messages';
import { tc } from '@errand/messages/console';
import { Alert, Button, Skeleton, Stack, Text, ThemeIcon } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import type { UseQueryResult } from '@tanstack/react-query';
import { CircleAlert, CloudOff, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  text?: string;
  /** The way forward. */
  children?: ReactNode;
}

export function EmptyState({ icon: Icon, title, text, children }: EmptyStateProps): ReactNode {
  return (
    <Stack align="center" ta="center" gap={4} px="md" py={48} maw={440} mx="auto">
      <ThemeIcon variant="light" color="neutral" size={44} radius="xl" mb={8}>
        <Icon size={20} />
      </ThemeIcon>
      <Text fw={600} size="md">
        {title}
      </Text>
      <Text c="dimmed" mb={children ? 'sm' : 0}>
        {text}
      </Text>
      {children}
    </Stack>
  );
}

export function Loading(): ReactNode {
  return (
    <Stack gap="sm" p="md" role="status" aria-label={tc('common.loading')}>
      {['40%', '100%', '100%', '70%'].map((width, row) => (
        <Skeleton key={String(row)} h={28} w={width} />
      ))}
    </Stack>
  );
}

export function ErrorNotice({ error }: { error: unknown }): ReactNode {
  if (!error) return null;
  return (
    <Alert color="danger" icon={<CircleAlert size={18} />} p="sm">
      {isRefusal(error, 'offline') ? tc('common.offline') : describeError(error)}
    </Alert>
  );
}

interface LoadedProps<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** What was read stays on screen when a later refresh fails. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <Loading />;
  return (
    <EmptyState icon={CloudOff} title={tc('common.loadFailed')} text={describeError(query.error)}>
      <Button variant="default" onClick={() => query.refetch()}>
        {t('common.retry')}
      </Button>
    </EmptyState>
  );
}

export function announce(message: string): void {
  notifications.show({ message, withBorder: true, closeButtonProps: { 'aria-label': tc('common.close') } });
}
