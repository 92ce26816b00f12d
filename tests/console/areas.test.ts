import { expect, test } from 'vitest';
import { choose, field } from '../support/forms';
import { press, see, useStage } from '../support/stage';

const { world, openConsole } = await useStage();

const latestArea = async (staff) => (await staff.api.listManagedAreas()).areas[0];

test('an operator draws a town, uploads its places and confirms its rates', async () => {
  const staff = await world.staff();
  const page = await openConsole(staff, '/areas/new');
  await field(page, 'Name').fill('bengaluru');
  await choose(page, 'Time zone', 'Europe/Paris');
  await choose(page, 'Currency', 'EUR');
  await press(page, 'Create area');
  await see(page, 'Draw at least three corners');

  await field(page, 'Latitude, longitude').fill('47.64, 6.85');
  await press(page, 'Go there');
  const map = page.getByRole('region', { name: 'Map of the area' });
  for (const [x, y] of [
    [100, 40],
    [600, 40],
    [600, 340],
    [100, 340],
    [250, 200],
  ])
    await map.click({ position: { x, y } });
  await press(page, 'Undo');
  await see(page, /km² around 47\.6/);
  await press(page, 'Create area');
  await see(page, 'There is already an area called bengaluru');
  await field(page, 'Name').fill('Belfort');
  await press(page, 'Create area');

  const buffer = Buffer.from('2,Rue <b>Saussot</b>,47.64,6.85\n3,Rue Loin,48.5,2.3\n4,Rue Nulle,,6.85');
  await page.getByLabel('Places file').setInputFiles({ name: 'streets.csv', mimeType: 'text/csv', buffer });
  await see(page, 'Name its 4 columns in order');
  await field(page, 'Column names').fill('number,street,lat,lon');
  await press(page, 'Update preview');
  await see(page, 'The latitude is missing');
  await press(page, 'Import 1 place');
  await see(page, 'Imported 1 from streets.csv');
  await field(page, 'Search as a customer would').fill('sausot');
  await see(page, '2 Rue <b>Saussot</b>');

  await page.getByRole('link', { name: 'Next: confirm the rates' }).click();
  await field(page, 'Base fee').fill('0');
  await press(page, 'Confirm rates');
  await see(page, 'It must be at least the rounding step, €1.');
  await field(page, 'Base fee').fill('10');
  await see(page, '€76');
  await press(page, 'Confirm rates');
  await see(page, 'The rates are confirmed.');
  const area = await latestArea(staff);
  expect(area).toMatchObject({
    name: 'Belfort',
    placeCount: 1,
    areRatesConfirmed: true,
    rates: { baseFeeMinor: 1000 },
  });
  expect(area.outline[0][0]).toHaveLength(5);
});

test('an edit is neither lost by leaving nor saved over a colleague’s', async () => {
  const [staff, colleague] = [await world.staff(), await world.staff()];
  await world.editArea({ open_minute: 420, close_minute: 1320 });
  const { id: areaId, name: areaName, revision } = await latestArea(staff);
  const page = await openConsole(staff, `/areas/${areaId}?tab=hours`);
  await field(page, 'Closes').fill('02:00');
  await press(page, 'Rates', 'tab');
  await press(page, 'Keep editing');

  await colleague.api.setAreaHours({ areaId, areaName, revision, openMinute: 480, closeMinute: 1200 });
  await press(page, 'Save hours');
  await see(page, 'Someone else changed this while you were editing.');
  expect((await latestArea(staff)).hours).toEqual({ openMinute: 480, closeMinute: 1200 });
  await press(page, 'Keep mine');
  await press(page, 'Save hours');
  await see(page, 'The hours were saved.');

  await field(page, 'Date').fill('2099-01-26');
  await press(page, 'Add holiday');
  await see(page, /26 January,? 2099/);
  await press(page, 'Excluded work', 'tab');
  await field(page, 'Keywords').fill('Tree felling');
  await page.keyboard.press('Enter');
  await press(page, 'Save keywords');
  await see(page, 'The keywords were saved.');
  await page.getByRole('switch', { name: 'Pause bookings' }).click();
  await see(page, 'Bookings are paused.');
  expect(await latestArea(staff)).toMatchObject({
    hours: { openMinute: 420, closeMinute: 120 },
    holidays: ['2099-01-26'],
    exclusionKeywords: expect.arrayContaining(['tree felling']),
    isPaused: true,
  });
});
