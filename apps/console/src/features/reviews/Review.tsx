import type { TaskFile } from '@errand/contract';
import { formatMoney, t } from '@errand/messages';
import { tc } from '@errand/messages/console';
import { Anchor, Box, Button, Group, Stack, Text, Title } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Check } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { Errand } from '@/components/Errand';
import { Panel } from '@/components/Page';
import { announce, ErrorNotice, Loaded } from '@/components/states';
import { StatusBadge, taskHref } from '@/components/taskParts';
import { awaitsReview } from '@/data/reviews';
import { useApi } from '@/data/useApi';
import { useCommand } from '@/data/useCommand';
import { RejectDialog } from './RejectDialog';
import classes from './Reviews.module.css';

function Decision({ file, onDone }: { file: TaskFile; onDone(): void }): ReactNode {
  const { id: taskId, version, reference, status } = file.task;
  const [isRejecting, rejecting] = useDisclosure();
  const approveRequest = useCommand('approveRequest');
  const approveBooking = useCommand('approveBooking');
  const isRequest = status === 'pending_review';
  const isApproving = approveRequest.isPending || approveBooking.isPending;

  function approve(): void {
    const onSuccess = (): void => {
      announce(tc('reviews.approved', { reference }));
      onDone();
    };
    if (isRequest) approveRequest.mutate({ taskId, version }, { onSuccess });
    else approveBooking.mutate({ taskId }, { onSuccess });
  }

  return (
    <>
      <ErrorNotice error={approveRequest.error ?? approveBooking.error} />
      {awaitsReview(file) || isApproving ? (
        <Group gap="xs">
          <Text c="dimmed" flex={1}>
            {tc(isRequest ? 'reviews.requestNote' : 'reviews.bookingNote')}
          </Text>
          <Button variant="default" c="danger" onClick={rejecting.open}>
            {tc('reviews.reject')}
          </Button>
          <Button leftSection={<Check size={16} />} loading={isApproving} onClick={approve}>
            {tc('reviews.approve')}
          </Button>
        </Group>
      ) : (
        <Group justify="space-between">
          <Text fw={600}>{tc('reviews.decided')}</Text>
          <Button onClick={onDone}>{tc('reviews.next')}</Button>
        </Group>
      )}
      {isRejecting && <RejectDialog file={file} onClose={rejecting.close} onDone={onDone} />}
    </>
  );
}

export function Review({ taskId, onDone }: { taskId: string; onDone(): void }): ReactNode {
  // It is not refreshed behind their back, since staff approve the version that they read.
  const query = useApi('getTaskFile', { taskId }, { refetchOnWindowFocus: false, refetchOnReconnect: false });
  return (
    <Panel>
      <Loaded query={query}>
        {(file) => {
          const { task, summary, customer } = file;
          const facts = [
            customer.name,
            customer.phone ?? customer.email,
            formatMoney(summary.totalMinor, task.currency),
          ];
          return (
            <Stack gap="md">
              <Group justify="space-between" align="flex-start" wrap="nowrap">
                <Box miw={0}>
                  <Group gap="xs">
                    <Title order={2}>
                      {tc('tasks.reference', { reference: task.reference })} {t(`category.${task.category}`)}
                    </Title>
                    <StatusBadge status={task.status} />
                  </Group>
                  <Text c="dimmed">{facts.filter(Boolean).join(' · ')}</Text>
                </Box>
                <Anchor component={Link} to={taskHref(task)} fw={500} flex="none">
                  {tc('reviews.openTask')}
                </Anchor>
              </Group>
              <Errand file={file} />
              <Stack gap="sm" className={classes.decision}>
                <Decision file={file} onDone={onDone} />
              </Stack>
            </Stack>
          );
        }}
      </Loaded>
    </Panel>
  );
}
