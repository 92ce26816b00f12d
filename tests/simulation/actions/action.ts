import type { EndpointName, InputOf, OutputOf, TaskView } from '@errand/contract';
import type { TaskStatus } from '@errand/domain';
import type { Cluster } from '../cluster';
import type { Oracle } from '../oracle';
import type { Row } from '../oracle/rows';
import type { Phone } from '../phone';
import type { Stage } from '../stage';
import type { Town } from '../town';

/** Someone who is about to act, and all around them. */
export interface Scene extends Stage {
  phone: Phone;
  userId: string;
  oracle: Oracle;
  town: Town;
  cluster: Cluster;
}

type Nothing = undefined | null | false;

export interface Action {
  /** The endpoints that it calls. */
  names: EndpointName[];
  /** How often it is tried, against the others of its role. */
  weight: number;
  /** Nothing when the person has no occasion for it. */
  begin(scene: Scene): Promise<unknown> | Nothing;
}

/** The usual action: one call, and perhaps something done with its reply. */
export function calls<Name extends EndpointName>(
  name: Name,
  weight: number,
  plan: (scene: Scene) => InputOf<Name> | Nothing,
  then?: (scene: Scene, reply: OutputOf<Name>) => unknown,
): Action {
  return {
    names: [name],
    weight,
    begin(scene) {
      const input = plan(scene);
      return input ? scene.phone.ask(name, input).then((reply) => reply && then?.(scene, reply)) : null;
    },
  };
}

/** Now and then a person acts on a task in the wrong state, as from a stale screen. */
const STALE_SCREEN = 0.02;

/** Plans on one of the tasks that are open on the phone. */
export function onOwn<Input>(
  statuses: readonly TaskStatus[],
  plan: (task: TaskView, scene: Scene) => Input | Nothing,
): (scene: Scene) => (Input & { taskId: string }) | undefined {
  return (scene) => {
    const isStale = scene.dice.chance(STALE_SCREEN);
    const open = [...scene.phone.tasks.values()].filter(({ view }) => isStale || statuses.includes(view.status));
    const task = scene.dice.pick(open)?.view;
    const input = task && plan(task, scene);
    return task && input ? { ...input, taskId: task.id } : undefined;
  };
}

/** Any task that somebody has open, or that is unfinished. */
export function anyTask({ dice, oracle, town }: Scene, test = (_task: Row<'tasks'>) => true): Row<'tasks'> | undefined {
  const ids = [...oracle.facts.unfinished.keys(), ...town.phones.flatMap(({ tasks }) => [...tasks.keys()])];
  return dice.pick(ids.flatMap((id) => oracle.facts.tasks.get(id)?.row ?? []).filter(test));
}

export const noInput = (): Record<string, never> => ({});

/** A grey PNG of one pixel. */
export const PICTURE = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGNoAAAAggCBd81ytgAAAABJRU5ErkJggg==',
  'base64',
);

export async function uploadPicture({ phone, dice }: Scene): Promise<string> {
  const photoId = dice.id();
  await phone.ask('uploadPhoto', { photoId, bytes: PICTURE });
  return photoId;
}
