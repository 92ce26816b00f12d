import { tc } from '@errand/messages/console';

/** Empty for the bookkeeping of drafts, quotes and payments, which is no part of a task's story. */
export function eventWords(type: string): string {
  const key: string = `taskFile.event.${type}`;
  return tc(key, { defaultValue: '' });
}
