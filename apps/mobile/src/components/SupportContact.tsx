import { t } from '@errand/messages';
import type { ReactNode } from 'react';
import { useConfig } from '@/data/config';
import { copyText, openContact, toast } from '@/device';
import { ListRow } from '@/ui';

async function reach(contact: string): Promise<void> {
  if (await openContact(contact)) return;
  await copyText(contact);
  toast(t('account.supportCopied'));
}

/** A row that calls or writes to the operator. Nothing shows when they have given no contact. */
export function SupportContact(): ReactNode {
  const { supportContact } = useConfig();
  if (!supportContact) return null;
  return (
    <ListRow
      icon="circle-question-mark"
      title={t('account.support')}
      detail={supportContact}
      onPress={() => void reach(supportContact)}
    />
  );
}
