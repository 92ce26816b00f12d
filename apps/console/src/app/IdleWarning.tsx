import { tc } from '@errand/messages/console';
import { Affix, Alert } from '@mantine/core';
import { Timer } from 'lucide-react';
import type { ReactNode } from 'react';
import { useIdleSignOut } from '@/data/idle';

export function IdleWarning(): ReactNode {
  if (!useIdleSignOut()) return null;
  return (
    <Affix position={{ top: 68, right: 20 }} zIndex={1100} bg="var(--raised)" bdrs="md">
      <Alert color="warning" icon={<Timer size={18} />} title={tc('shell.idleTitle')} w={360}>
        {tc('shell.idle')}
      </Alert>
    </Affix>
  );
}
