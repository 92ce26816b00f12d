import { Intent } from '@errand/client';
import { type EndpointName, type InputOf, isRefusal, type OutputOf } from '@errand/contract';
import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { api, newId, queryClient } from './client';

export type Command<Name extends EndpointName> = UseMutationResult<OutputOf<Name>, Error, InputOf<Name>>;

/** One staff action, one call. It settles once what is on screen has been read again, also after a refusal. */
export function useCommand<Name extends EndpointName>(name: Name): Command<Name> {
  const [intent] = useState(() => new Intent(api, newId));
  return useMutation({
    mutationFn: (input: InputOf<Name>) => intent.send(name, input),
    onSettled: (_reply, error) => (isRefusal(error, 'offline') ? undefined : queryClient.invalidateQueries()),
  });
}
