import { type Endpoint, STAFF } from '../endpoint';
import { Reason, Seq } from '../fields';
import { TaskRef, TaskView } from '../task-view';

const Rejection = TaskRef.extend({ reason: Reason });
const decision = { kind: 'command', method: 'POST', access: STAFF, output: TaskView } as const;

export const reviewEndpoints = {
  approveRequest: {
    ...decision,
    path: '/v1/staff/tasks/:taskId/approve',
    summary: 'Approve the version of a request that staff read',
    input: TaskRef.extend({ version: Seq }),
  },
  rejectRequest: {
    ...decision,
    path: '/v1/staff/tasks/:taskId/reject',
    summary: 'Reject a request under review. The customer reads the reason',
    input: Rejection,
  },
  approveBooking: {
    ...decision,
    path: '/v1/staff/tasks/:taskId/approve-booking',
    summary: 'Clear a paid booking that matched exclusion keywords',
    input: TaskRef,
  },
  rejectBooking: {
    ...decision,
    path: '/v1/staff/tasks/:taskId/reject-booking',
    summary: 'Cancel a paid booking that staff have not cleared, with a full refund. The customer reads the reason',
    input: Rejection,
  },
} as const satisfies Record<string, Endpoint>;
