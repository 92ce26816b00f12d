import type { InputOf } from '@errand/contract';
import { parse, type StackFrame } from 'stacktrace-parser';

const MAX_FRAMES = 30;

function describeFrame({ methodName, file, lineNumber, column }: StackFrame): string {
  const name = methodName.replace(/[^\w$.<> ]/g, '').slice(0, 100);
  // Folders and queries are dropped: they can hold a user's name or an id.
  const path = file?.split(/[?#&]/)[0] ?? '';
  const fileName = /[\w.-]{0,120}$/.exec(path.replace(/\/+$/, ''))?.[0];
  return `${name}@${fileName}:${lineNumber}:${column ?? 0}`;
}

/** What may leave the phone: the kind of error and where it was thrown, never its message. */
export function describeCrash(thrown: unknown): Pick<InputOf<'reportCrash'>, 'errorName' | 'frames'> {
  if (!(thrown instanceof Error)) return { errorName: 'NonError', frames: [] };
  // V8 and Hermes start a stack with the message, whose lines could pass for frames.
  const stack = (thrown.stack ?? '').replace(`: ${thrown.message}`, '').replaceAll('(address at ', '(');
  const frames = parse(stack).filter((frame) => frame.lineNumber !== null);
  return {
    errorName: thrown.name.replace(/\W/g, '').slice(0, 60) || 'Error',
    frames: frames.slice(0, MAX_FRAMES).map(describeFrame),
  };
}
