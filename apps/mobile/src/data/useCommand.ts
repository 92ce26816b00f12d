import { Intent } from '@errand/client';
import type { EndpointName, InputOf, OutputOf, TaskView } from '@errand/contract';
import { type UseMutationOptions, type UseMutationResult, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { newId } from '@/device';
import { api } from './client';
import { cacheTask } from './tasks';

export type Command<Name extends EndpointName> = UseMutationResult<OutputOf<Name>, Error, InputOf<Name>>;
type Options<Name extends EndpointName> = Omit<UseMutationOptions<OutputOf<Name>, Error, InputOf<Name>>, 'mutationFn'>;

function taskIn(reply: object): TaskView | null {
  const carried = 'task' in reply ? (reply.task as object) : reply;
  return 'timeline' in carried ? (carried as TaskView) : null;
}

/** One user action, one call. A task in the reply goes into the cache. */
export function useCommand<Name extends EndpointName>(name: Name, options?: Options<Name>): Command<Name> {
  const [intent] = useState(() => new Intent(api, newId));

  async function mutationFn(input: InputOf<Name>): Promise<OutputOf<Name>> {
    const reply = await intent.send(name, input);
    const task = taskIn(reply);
    if (task) cacheTask(task);
    return reply;
  }

  return useMutation({ ...options, mutationFn });
}
