import { tc } from '@errand/messages/console';
import { Button, Group, Modal, Text } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { type ReactNode, useEffect, useId } from 'react';
import { useBlocker } from 'react-router';

/** The router takes one blocker at a time, so the forms of a page share it. */
const unsavedForms = new Set<string>();

/** The state of a navigation that follows a save. */
export const AFTER_SAVING = 'saved';

export function useUnsaved(isUnsaved: boolean): void {
  const id = useId();
  useEffect(() => {
    if (isUnsaved) unsavedForms.add(id);
    return () => void unsavedForms.delete(id);
  }, [id, isUnsaved]);
}

/** Asks before leaving the page, or a tab of it, while any form there is unsaved. */
export function LeaveGuard(): ReactNode {
  const blocker = useBlocker(({ currentLocation: from, nextLocation: to, historyAction }) => {
    const followsSave = historyAction === 'REPLACE' && to.state === AFTER_SAVING;
    return unsavedForms.size > 0 && !followsSave && from.pathname + from.search !== to.pathname + to.search;
  });
  useWindowEvent('beforeunload', (event) => {
    if (unsavedForms.size > 0) event.preventDefault();
  });
  if (blocker.state !== 'blocked') return null;
  return (
    <Modal opened title={tc('areas.leave.title')} withCloseButton={false} onClose={blocker.reset}>
      <Text c="dimmed">{tc('areas.leave.text')}</Text>
      <Group justify="flex-end" gap="xs" mt="lg">
        <Button variant="default" data-autofocus onClick={blocker.reset}>
          {tc('areas.leave.stay')}
        </Button>
        <Button color="danger" onClick={blocker.proceed}>
          {tc('areas.leave.leave')}
        </Button>
      </Group>
    </Modal>
  );
}
