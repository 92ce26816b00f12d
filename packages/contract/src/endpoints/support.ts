import { z } from 'zod';
import { CUSTOMER_OR_PARTNER, type Endpoint } from '../endpoint';
import { text } from '../fields';
import { TaskRef, TaskView } from '../task-view';

export const problemReasons = [
  'cannot_reach',
  'late',
  'place_closed',
  'unsafe_handling',
  'organisation_rules',
  'customer_needed',
  'excluded_work',
  'code',
  'payment',
  'other',
] as const;
export type ProblemReason = (typeof problemReasons)[number];

export const ProblemInput = z.object({ reason: z.enum(problemReasons), note: text(0, 1000).default('') });

export const supportEndpoints = {
  reportProblem: {
    kind: 'command',
    method: 'POST',
    path: '/v1/tasks/:taskId/problems',
    summary: 'Put a task before staff. The other side is not told',
    access: CUSTOMER_OR_PARTNER,
    input: ProblemInput.extend(TaskRef.shape),
    output: TaskView,
  },
} as const satisfies Record<string, Endpoint>;
