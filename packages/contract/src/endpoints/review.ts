import { z } from 'zod';
import { type Endpoint, STAFF } from '../endpoint';
import { Nothing, Seq, text } from '../fields';
import { TaskRef, TaskView } from '../task-view';

const Rejection = TaskRef.extend({ reason: text(3, 300) });

export const reviewEndpoints = {
  listReviews: {
    kind: 'query',
    method: 'GET',
    path: '/v1/staff/reviews',
    summary: 'The requests that wait for review, oldest first, up to 100',
    access: STAFF,
    input: Nothing,
    output: z.object({ tasks: z.array(TaskView) }),
  },
  approveRequest: {
    kind: 'command',
    method: 'POST',
    path: '/v1/staff/tasks/:taskId/approve',
    summary: 'Approve the version of a request that staff read',
    access: STAFF,
    input: TaskRef.extend({ version: Seq }),
    output: TaskView,
  },
  rejectRequest: {
    kind: 'command',
    method: 'POST',
    path: '/v1/staff/tasks/:taskId/reject',
    summary: 'Reject a request under review',
    access: STAFF,
    input: Rejection,
    output: TaskView,
  },
  rejectBooking: {
    kind: 'command',
    method: 'POST',
    path: '/v1/staff/tasks/:taskId/reject-booking',
    summary: 'Cancel a paid booking with a full refund',
    access: STAFF,
    input: Rejection,
    output: TaskView,
  },
} as const satisfies Record<string, Endpoint>;
