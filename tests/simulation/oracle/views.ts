import { isDeepStrictEqual } from 'node:util';
import type { TaskView } from '@errand/contract';
import type { Journal } from '../journal';
import type { OpenTask, Phone } from '../phone';
import type { Oracle } from '.';
import { HELD } from './facts';

/** These come from other records, a profile or a family member, which change without a new version of the task. */
function ownPart({ partner, forPartner, familyMemberId: _, ...view }: TaskView): Record<string, unknown> {
  return {
    ...view,
    partner: partner?.name,
    forPartner: forPartner && { ...forPartner, customer: !!forPartner.customer },
  };
}

function checkChat(journal: Journal, oracle: Oracle, phone: Phone, { view, chat }: OpenTask): void {
  // The app lets go of a partner's chat when the task ends.
  if (chat === null || (view.forPartner && !HELD.includes(view.status))) return;
  const readable = oracle.post
    .messagesOf(view.id)
    .filter(({ partner_id }) => phone.account?.role === 'customer' || partner_id === phone.userId);
  const right = readable.slice(chat?.hasOlder ? -chat.messages.length : 0).map((row) => `${row.body} ${!!row.read_at}`);
  const shown = chat?.messages.map(({ body, readAt }) => `${body} ${!!readAt}`);
  journal.count('checks', 'chat against the server');
  journal.require(
    isDeepStrictEqual(shown, right),
    () => `${phone.name} shows chat ${view.id} as [${shown}], not [${right}]`,
  );
}

/** Once all is quiet, what a phone has pieced together from replies and events must be what the server has. */
export async function checkViews(journal: Journal, oracle: Oracle, phone: Phone, userId: string): Promise<void> {
  const { name, client, feedSeq } = phone;
  journal.require(client.live.link.status === 'live', () => `${name} did not reconnect`);
  journal.require(phone.outbox?.messages.length === 0, () => `The outbox of ${name} does not empty`);
  for (const body of phone.typed) oracle.post.checkLeftOutbox(body);
  phone.typed.clear();
  const head = oracle.post.feedHeads.get(userId) ?? 0;
  journal.require(feedSeq === head, () => `${name} has the feed up to ${feedSeq} of ${head}`);

  for (const open of [...phone.tasks.values()]) {
    const { id: taskId, status, version } = open.view;
    const row = oracle.facts.tasks.get(taskId)?.row;
    const isCurrent = row?.status === status && row.version === version;
    journal.require(
      isCurrent,
      () => `${name} shows task ${taskId} as ${status} v${version}, not ${row?.status} v${row?.version}`,
    );
    checkChat(journal, oracle, phone, open);
    const shown = ownPart(open.view);
    const fresh = await client.api.getTask({ taskId }).then(ownPart, ({ code }) => ({ refused: code }));
    const stale = Object.entries(fresh).filter(([field, value]) => !isDeepStrictEqual(value, shown[field]));
    journal.count('checks', 'task against the server');
    journal.require(stale.length === 0, () => `${name}’s view of task ${taskId} lacks ${JSON.stringify(stale)}`);
  }
}
