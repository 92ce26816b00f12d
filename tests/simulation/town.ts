import type { LatLng } from '@errand/domain';
import type { Db } from '../../apps/server/src/db/database';
import { ensurePartner, ensureUser } from '../../apps/server/src/features/accounts/users';
import { importArea } from '../../apps/server/src/features/areas/import-area';
import type { Dice } from './dice';
import type { Network } from './network';
import { Phone } from './phone';

const HEADCOUNT = { customer: 5, partner: 5, staff: 2 };
const CENTRE = { lat: 12.97, lng: 77.59 };
const HALF_SIDE_DEGREES = 0.03;

export const AREA = { name: 'Sample Town', timezone: 'Asia/Kolkata', currency: 'INR' };

export function areaOutline(centre = CENTRE): { type: 'Polygon'; coordinates: number[][][] } {
  const corners = [1, 1, -1, -1, 1].map((north, index) => [
    centre.lng + (index % 4 === 1 || index === 2 ? -1 : 1) * HALF_SIDE_DEGREES,
    centre.lat + north * HALF_SIDE_DEGREES,
  ]);
  return { type: 'Polygon', coordinates: [corners] };
}

/** One point in a hundred lies just outside the area. */
export function somewhere(dice: Dice): LatLng {
  const offset = (): number => (dice.fraction() * 2 - 1) * HALF_SIDE_DEGREES * 1.005;
  return { lat: CENTRE.lat + offset(), lng: Number((CENTRE.lng + offset()).toFixed(5)) };
}

/** The people. Their number stays the same, however many delete their accounts or become partners. */
export class Town {
  phones: Phone[] = [];
  areaId = '';
  private born = 0;

  constructor(private readonly network: Network) {}

  /** What an operator does from the command line. Customers sign up by themselves. */
  async found(db: Db): Promise<void> {
    const { dice, time } = this.network.stage;
    const file = { name: 'town.json', bytes: Buffer.from(JSON.stringify(areaOutline())) };
    this.areaId = (await importArea(db, file, { ...AREA, hours: '04:00-03:00', confirmRates: true })).id;
    const writer = { tx: db, now: time.serverClock.now(), random: dice };
    for (const [role, count] of Object.entries(HEADCOUNT)) {
      for (let index = 0; index < count; index++) {
        const { name, identifier: value } = this.addPhone(role);
        if (role === 'partner') await ensurePartner(writer, { kind: 'email', value }, name);
        if (role === 'staff') await ensureUser(writer, { kind: 'email', value }, 'staff');
      }
    }
  }

  /** For each new partner a customer arrives, and the longest-serving partner vanishes, whatever they hold. */
  turnOver(): void {
    const partners = this.phones.filter(({ account }) => account?.role === 'partner');
    const [leaver] = partners;
    if (!leaver || partners.length <= HEADCOUNT.partner) return;
    leaver.switchOff();
    this.phones = this.phones.filter((phone) => phone !== leaver);
    this.addPhone('customer');
  }

  private addPhone(role: string): Phone {
    const name = `${role}${++this.born}`;
    const phone = new Phone(name, `${name}@errand.example`, this.network);
    this.phones.push(phone);
    return phone;
  }
}
