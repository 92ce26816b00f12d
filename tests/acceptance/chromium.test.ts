import { expect, test } from 'vitest';
import { useStage } from '../support/stage';
import { checks } from './checks';
import { inChromium } from './chromium-driver';

const { world, open } = await useStage({ isRealTime: false });
const eventually = (read, expected) => expect.poll(read).toEqual(expected);

for (const [title, check] of checks) test(title, () => check({ world, open: inChromium(open), expect, eventually }));
