import type { ChatUpdate, Message } from '@errand/contract';

/** An unbroken run of a chat's latest messages, correct as of `seq`. */
export type Chat = Omit<ChatUpdate, 'after'>;

/** Replies and socket events race each other, so a message that is known to be read stays read. */
export function mergeMessages(known: Message[], arrived: Message[]): Message[] {
  const byId = new Map(known.map((message) => [message.id, message]));
  for (const message of arrived) {
    if (!byId.get(message.id)?.readAt) byId.set(message.id, message);
  }
  return [...byId.values()].sort((a, b) => a.seq - b.seq);
}

/** Undefined when the update builds on changes that are not known, and the chat must be fetched afresh. */
export function applyChatUpdate(known: Chat | undefined, { after, ...update }: ChatUpdate): Chat | undefined {
  if (known && known.seq >= update.seq) return known;
  if (after === null) {
    const later = known?.messages.filter((message) => message.seq > update.seq) ?? [];
    return { ...update, messages: [...update.messages, ...later] };
  }
  if (!known || known.seq < after) return undefined;
  // An old message that has just been read would leave a hole between itself and the pages held.
  const oldestSeq = known.hasOlder ? (known.messages[0]?.seq ?? 0) : 0;
  const inReach = update.messages.filter((message) => message.seq >= oldestSeq);
  return { ...update, hasOlder: known.hasOlder, messages: mergeMessages(known.messages, inReach) };
}
