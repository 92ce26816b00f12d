import type { LatLng } from '@errand/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { currentPosition, locationPermission } from '@/device';

interface Whereabouts {
  position: LatLng | undefined;
  isChecking: boolean;
  /** Whether the person asked for the check, and so expects an answer. */
  wasAsked: boolean;
  check: () => void;
}

/** Where the customer is. It prompts for permission only when they ask for the check. */
export function useWhereabouts(): Whereabouts {
  const { mutate, data, variables, isPending, isIdle } = useMutation({
    async mutationFn(mayPrompt: boolean) {
      if (!mayPrompt && (await locationPermission()) !== 'granted') return undefined;
      const result = await currentPosition();
      return result.ok ? result.position : undefined;
    },
  });
  useEffect(() => mutate(false), [mutate]);
  return { position: data, isChecking: isPending || isIdle, wasAsked: variables === true, check: () => mutate(true) };
}
