import { Anchor } from '@mantine/core';
import { ArrowLeft } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

export function partnerHref({ id }: { id: string }): string {
  return `/partners/${id}`;
}

export function runHref({ runNumber }: { runNumber: number }): string {
  return `/payouts/${runNumber}`;
}

interface Props {
  to: string;
  children: string;
}

/** The name that a table's row goes by. */
export function RowLink({ to, children }: Props): ReactNode {
  return (
    <Anchor component={Link} to={to} c="var(--text)" fw={600} display="block" truncate title={children}>
      {children}
    </Anchor>
  );
}

/** From one record to its list. */
export function UpLink({ to, children }: Props): ReactNode {
  return (
    <Anchor component={Link} to={to} display="inline-flex" style={{ alignItems: 'center', gap: 4 }}>
      <ArrowLeft size={14} />
      {children}
    </Anchor>
  );
}
