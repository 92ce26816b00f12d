import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';
import { changingEndpoints } from '../tests/simulation/actions';
import { faultNames } from '../tests/simulation/faults';
import { Journal, topics } from '../tests/simulation/journal';
import { simulate } from '../tests/simulation/simulation';

const USAGE = `npm run simulate -- [--seed S] [--steps N] [--trace] [--json]

  --seed S    any text; one seed always gives one run (default: a new one)
  --steps N   how many actions people begin (default: 2000)
  --trace     print every request, fault and move as it happens
  --json      print the result as one JSON value

It uses the embedded database, or the Postgres server at TEST_DATABASE_URL. Exit 0 when every invariant held.`;

function refuse(reason: string): never {
  console.error(`${reason}\n\n${USAGE}`);
  process.exit(2);
}

function readOptions(): { seed: string; steps: string; trace?: boolean; json?: boolean; help?: boolean } {
  const flag = { type: 'boolean' } as const;
  const seed = { type: 'string', default: String(randomInt(1e9)) } as const;
  const steps = { type: 'string', default: '2000' } as const;
  try {
    return parseArgs({ options: { seed, steps, trace: flag, json: flag, help: flag } }).values;
  } catch (error) {
    return refuse((error as Error).message);
  }
}

function describe(seed: string, steps: string, journal: Journal): string {
  const tables = topics.map((topic) => {
    const counts = Object.entries(journal.counts[topic]).sort(([a], [b]) => a.localeCompare(b));
    return [topic, ...counts.map(([name, count]) => `${String(count).padStart(9)}  ${name}`)].join('\n');
  });
  const unused = [
    ...changingEndpoints.filter((name) => !journal.counts.actions[name]),
    ...faultNames.filter((name) => !journal.counts.faults[name]),
  ];
  tables.push(`actions and faults that did not occur: ${unused.join(', ') || 'none'}`);
  const verdict = journal.violation
    ? [
        `The last steps:\n${journal.lines.join('\n')}`,
        `FAILED at step ${journal.step} of seed ${seed}: ${journal.violation}`,
        `To see it all again: npm run simulate -- --seed ${seed} --steps ${steps} --trace`,
      ]
    : [`Every invariant held: seed ${seed}, ${journal.step} steps, digest ${journal.digest()}`];
  return [...tables, ...verdict].join('\n\n');
}

const { seed, steps, trace, json, help } = readOptions();
if (help) {
  console.log(USAGE);
  process.exit(0);
}
if (!/^[1-9]\d{0,8}$/.test(steps)) refuse(`--steps takes a whole number above 0, not "${steps}".`);

const journal = new Journal(trace ? console.error : undefined);
// Stays 1 if the run hangs with nothing left to wait for.
process.exitCode = 1;
await simulate(seed, Number(steps), journal);
const { step, violation, counts, lines } = journal;
const result = { seed, steps: step, digest: journal.digest(), violation, counts, lastSteps: violation ? lines : [] };
console.log(json ? JSON.stringify(result) : describe(seed, steps, journal));
process.exitCode = violation ? 1 : 0;
