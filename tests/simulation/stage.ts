import { Dice } from './dice';
import { Faults } from './faults';
import type { Journal } from './journal';
import { Scheduler } from './scheduler';
import { VirtualTime } from './virtual-time';

/** What every part of one run shares. */
export interface Stage {
  dice: Dice;
  time: VirtualTime;
  journal: Journal;
  faults: Faults;
  scheduler: Scheduler;
}

export function setStage(seed: string, journal: Journal): Stage {
  const dice = new Dice(seed);
  const faults = new Faults(dice, journal);
  return { dice, journal, faults, time: new VirtualTime(), scheduler: new Scheduler(faults) };
}
