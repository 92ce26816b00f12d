import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, it, onTestFinished } from 'vitest';
import { TOWN } from './support';

const MAIN = fileURLToPath(new URL('../../src/cli/main.ts', import.meta.url));

it('imports an area and its places, and searches them, from the command line', () => {
  const folder = mkdtempSync(join(tmpdir(), 'errand-commands-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const [area, places] = [join(folder, 'town.geojson'), join(folder, 'places.csv')];
  writeFileSync(area, JSON.stringify(TOWN));
  writeFileSync(places, 'a1,12,Mill Road,13.01,77.6\na2,3,Far Road,20.5,77.6\na3,,,13.02,77.6\n');

  const env = { ...process.env, DATABASE_URL: '', ERRAND_DATA_DIR: join(folder, 'data') };
  const run = (...args) => spawnSync(process.execPath, ['--import', 'tsx', MAIN, ...args], { env, encoding: 'utf8' });
  const json = (...args) => {
    const { status, stdout } = run(...args, '--json');
    return [status, JSON.parse(stdout)];
  };

  const settings = ['--name', 'Town', '--timezone', 'Asia/Kolkata', '--currency', 'INR', '--hours', '07:00-22:00'];
  expect(json('area', 'import', area, ...settings, '--confirm-rates')).toMatchObject([
    0,
    { name: 'Town', created: true, hours: { openMinute: 420, closeMinute: 1320 }, ratesConfirmed: true },
  ]);
  expect(json('places', 'import', join(folder, 'none.csv'))).toEqual([
    1,
    { code: 'unreadable_file', message: expect.stringContaining('no such file') },
  ]);
  expect(json('places', 'import', places, '--columns', 'id,no,road,lat,lon', '--address', '{no} {road}')).toMatchObject(
    [0, { imported: 1, outside: 1, rejected: [{ row: 3, reason: 'It has no name or address' }] }],
  );
  expect(json('places', 'search', 'mill', 'road')).toEqual([
    0,
    [{ address: '12 Mill Road', placeId: 'a1', lat: 13.01, lng: 77.6 }],
  ]);
  expect(run('places', 'search', 'zebra').stdout).toBe('Address not found\n');
}, 120_000);
