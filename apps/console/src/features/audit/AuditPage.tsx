import { tc } from '@errand/messages/console';
import type { ReactNode } from 'react';
import { AuditLog } from '@/components/AuditLog';
import { Page, Panel } from '@/components/Page';

export function AuditPage(): ReactNode {
  return (
    <Page title={tc('nav.audit')} description={tc('audit.intro')}>
      <Panel isFlush>
        <AuditLog />
      </Panel>
    </Page>
  );
}
