import { tc } from '@errand/messages/console';
import { Button } from '@mantine/core';
import { Compass, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { EmptyState } from '@/components/states';

export function NotFound(): ReactNode {
  return (
    <EmptyState icon={Compass} title={tc('shell.notFoundTitle')}>
      <Button component={Link} to="/">
        {tc('shell.toBoard')}
      </Button>
    </EmptyState>
  );
}

export function Crashed(): ReactNode {
  return (
    <EmptyState icon={TriangleAlert} title={tc('shell.crashedTitle')} text={tc('shell.crashed')}>
      <Button onClick={() => location.reload()}>{tc('shell.reload')}</Button>
    </EmptyState>
  );
}
