import { z } from 'zod';
import { CUSTOMER_OR_PARTNER, type Endpoint, SIGNED_IN } from '../endpoint';
import { Id, Instant, Nothing, numeric, Seq, text } from '../fields';
import { TaskRef } from '../task-view';
import { Photo } from './photos';

export const MAX_MESSAGE_LENGTH = 2000;
export const MESSAGES_PER_PAGE = 50;

export const MessageBody = text(1, MAX_MESSAGE_LENGTH);

export const Message = z.object({
  id: Id,
  /** Its place in the chat. Numbers rise, with gaps. */
  seq: Seq,
  from: z.enum(CUSTOMER_OR_PARTNER),
  /** The partner who held the task at the time. */
  partnerName: z.string(),
  body: z.string().nullable(),
  photo: Photo.nullable(),
  sentAt: Instant,
  readAt: Instant.nullable(),
});
export type Message = z.infer<typeof Message>;

/** Oldest first. */
export const MessagePage = z.object({ messages: z.array(Message), hasOlder: z.boolean() });
export type MessagePage = z.infer<typeof MessagePage>;

export const ChatUpdate = MessagePage.extend({
  /** The number of the chat's latest change, which is a message sent or messages read. */
  seq: Seq,
  /** `messages` are those sent or read since this number. Null: they are the latest page, and replace what is known. */
  after: Seq.nullable(),
  unreadCount: z.int(),
});
export type ChatUpdate = z.infer<typeof ChatUpdate>;

export const chatEndpoints = {
  getChat: {
    kind: 'query',
    method: 'GET',
    path: '/v1/tasks/:taskId/chat',
    summary: 'What changed in a task’s chat since `after`, or its latest page. A partner reads only their own part',
    access: SIGNED_IN,
    input: TaskRef.extend({ after: numeric(Seq).optional() }),
    output: ChatUpdate,
  },
  listMessages: {
    kind: 'query',
    method: 'GET',
    path: '/v1/tasks/:taskId/messages',
    summary: 'The page of messages that comes before a message’s number',
    access: SIGNED_IN,
    input: TaskRef.extend({ before: numeric(Seq).optional() }),
    output: MessagePage,
  },
  sendMessage: {
    kind: 'action',
    method: 'PUT',
    path: '/v1/tasks/:taskId/messages/:messageId',
    summary: 'Send text, an uploaded photo or both, under an id that the client makes. A repeat changes nothing',
    access: CUSTOMER_OR_PARTNER,
    input: TaskRef.extend({
      messageId: Id,
      body: MessageBody.nullable().default(null),
      photoId: Id.nullable().default(null),
    }).refine(({ body, photoId }) => body !== null || photoId !== null, {
      path: ['body'],
      params: { rule: 'required' },
    }),
    output: Message,
  },
  markChatRead: {
    kind: 'action',
    method: 'POST',
    path: '/v1/tasks/:taskId/chat/read',
    summary: 'Mark the other side’s messages as read, up to a message’s number',
    access: CUSTOMER_OR_PARTNER,
    input: TaskRef.extend({ seq: Seq }),
    output: Nothing,
  },
} as const satisfies Record<string, Endpoint>;
