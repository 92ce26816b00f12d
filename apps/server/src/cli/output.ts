import { isRefusal, Refusal } from '@errand/contract';
import { describeError } from '@errand/messages';

/** Read from the arguments, since a refusal can come before they are parsed. */
const wantsJson = process.argv.includes('--json');

/** Prints a command's result: `value` with --json, else `text`. */
export function printResult(value: unknown, text: string): void {
  process.stdout.write(`${wantsJson ? JSON.stringify(value) : text}\n`);
}

function describeRefusal(refusal: Refusal): string {
  const { option } = refusal.details;
  return option ? `${describeError(refusal)} The option for this is --${option}.` : describeError(refusal);
}

export function printFailure(error: unknown): void {
  const code = isRefusal(error) ? String(error.details.fault ?? error.code) : 'internal';
  const message = isRefusal(error) ? describeRefusal(error) : String((error as Error).stack ?? error);
  if (wantsJson) printResult({ code, message }, message);
  else process.stderr.write(`${message}\n`);
  process.exitCode = 1;
}

/** `fault` becomes the `code` that --json prints. */
export function refuseCommand(fault: string, reason: string): Refusal {
  return new Refusal('command_refused', { fault, reason });
}
