import type { CallOptions } from '@errand/client';
import { type EndpointName, type InputOf, isRefusal, type OutputOf, type TaskView } from '@errand/contract';
import { type UseMutationOptions, type UseMutationResult, useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { newId } from '@/device';
import { api } from './client';
import { cacheTask } from './tasks';

export type Command<Name extends EndpointName> = UseMutationResult<OutputOf<Name>, Error, InputOf<Name>>;
type Options<Name extends EndpointName> = Omit<UseMutationOptions<OutputOf<Name>, Error, InputOf<Name>>, 'mutationFn'>;

function taskIn(reply: object): TaskView | null {
  const carried = 'task' in reply ? (reply.task as object) : reply;
  return 'timeline' in carried ? (carried as TaskView) : null;
}

/**
 * One user action, one call. A task in the reply goes into the cache. When the answer never came, doing the same
 * again reuses the idempotency key, so that it takes effect once.
 */
export function useCommand<Name extends EndpointName>(name: Name, options?: Options<Name>): Command<Name> {
  const unanswered = useRef<{ input: string; idempotencyKey: string } | null>(null);

  async function mutationFn(input: InputOf<Name>): Promise<OutputOf<Name>> {
    const call = api[name] as (input: InputOf<Name>, options: CallOptions) => Promise<OutputOf<Name>>;
    const text = JSON.stringify(input);
    const idempotencyKey = unanswered.current?.input === text ? unanswered.current.idempotencyKey : newId();
    unanswered.current = { input: text, idempotencyKey };
    try {
      const reply = await call(input, { idempotencyKey });
      unanswered.current = null;
      const task = taskIn(reply);
      if (task) cacheTask(task);
      return reply;
    } catch (error) {
      if (!isRefusal(error, 'offline', 'internal', 'unavailable')) unanswered.current = null;
      throw error;
    }
  }

  return useMutation({ ...options, mutationFn });
}
