import type { Command } from 'commander';
import { readIdentifier } from '../../features/accounts/identifier';
import { ensureUser } from '../../features/accounts/users';
import { areaDirectory } from '../../geography/area-directory';
import { secureRandom } from '../../providers/random';
import { withDatabase } from '../database';
import { printResult, refuseCommand } from '../output';

async function addStaff(typed: string): Promise<void> {
  await withDatabase(async (db) => {
    const identifier = await readIdentifier(
      db,
      { areas: areaDirectory({ needsConfirmedRates: false }) },
      { identifier: typed },
    );
    const { id, role } = await db
      .transaction()
      .execute((tx) => ensureUser({ tx, now: new Date(), random: secureRandom }, identifier, 'staff'));
    if (role !== 'staff') {
      throw refuseCommand(
        'identifier_taken',
        `${identifier.value} is a ${role}’s, and an account has one role. Use another address or number.`,
      );
    }
    printResult({ id, identifier: identifier.value, role }, `${identifier.value} can now sign in as staff.`);
  });
}

export function addStaffCommand(program: Command): void {
  program
    .command('staff')
    .description('manage staff accounts')
    .command('add')
    .description('make a staff account')
    .argument('<phone-or-email>', 'where its sign-in codes go')
    .action(addStaff);
}
