#!/usr/bin/env node
import { Command, CommanderError } from 'commander';
import { version } from '../../package.json';
import { addAreaCommand } from './commands/area';
import { addPlacesCommand } from './commands/places';
import { printFailure, refuseCommand } from './output';

const program = new Command('errand-booking')
  .description('Book a local partner to run an errand.')
  .version(version)
  .option('--json', 'print one JSON value, or {"code", "message"} when refused')
  .configureHelp({ showGlobalOptions: true })
  .configureOutput({ outputError: () => {} })
  .exitOverride();

// Each command file exports `addXCommand(program)`, called here.
addAreaCommand(program);
addPlacesCommand(program);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof CommanderError)) printFailure(error);
  else if (error.code === 'commander.help') process.exitCode = error.exitCode;
  else if (error.exitCode !== 0)
    printFailure(refuseCommand('usage', `${error.message.replace(/^error: /, '')}. See --help.`));
}
