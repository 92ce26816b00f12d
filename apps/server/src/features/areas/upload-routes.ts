import { areaLimits, type ParsedInputOf, Refusal } from '@errand/contract';
import type { Db } from '../../db/database';
import { preparedCommand, type Route, route } from '../../transport/route';
import { changeGeography, loadBoundaries } from './area-locator';
import { replyArea } from './area-view';
import { type ExaminedPlaces, SAMPLE_SIZE, splitColumnNames, storeExaminedPlaces } from './import-places';
import { offThread } from './off-thread';
import { lockAreaAsSeen } from './settings-routes';
import { type AreaToStore, findAreaNamed, storeArea } from './store-area';

function readBoundary(input: ParsedInputOf<'createArea'>): Promise<AreaToStore> {
  const { fileName, bytes, areaName: name, timezone, currency, where } = input;
  return offThread('previewArea', { name: fileName, bytes }, { name, timezone, currency, where });
}

async function readPlaces(db: Db, input: ParsedInputOf<'importPlaces'>): Promise<ExaminedPlaces> {
  const { fileName, bytes, columns, address } = input;
  const options = { columns: columns === undefined ? undefined : splitColumnNames(columns), address };
  return offThread('examinePlaces', { name: fileName, bytes }, options, await loadBoundaries(db));
}

export const areaUploadRoutes: Route[] = [
  route('previewBoundary', async (_services, { input }) => {
    const { fileName: name, bytes, ...options } = input;
    const { centre, outline, sizeKm2, polygons, warnings, properties } = await offThread(
      'previewBoundary',
      { name, bytes },
      options,
    );
    return { centre, outline: outline.coordinates, sizeKm2, polygons, warnings, properties };
  }),

  preparedCommand(
    'createArea',
    (_services, { input }) => readBoundary(input),
    (area) => ({
      run: (work) =>
        changeGeography(work.tx, async (tx) => {
          if (await findAreaNamed(tx, area.name)) throw new Refusal('area_name_taken', { area: area.name });
          return (await storeArea(tx, area)).id;
        }),
      reply: replyArea,
    }),
  ),

  preparedCommand(
    'replaceAreaBoundary',
    async ({ db, areas }, { input }) => {
      const { timezone, currency } = await areas.get(db, input.areaId);
      return readBoundary({ ...input, timezone, currency });
    },
    (area) => ({
      run: (work, { input }) =>
        changeGeography(work.tx, async (tx) => {
          await lockAreaAsSeen(tx, input);
          return (await storeArea(tx, area)).id;
        }),
      reply: replyArea,
    }),
  ),

  route('previewPlaces', async ({ db }, { input }) => {
    const { preview, usable, columns } = await readPlaces(db, input);
    return {
      ...preview,
      rejected: preview.rejected.length,
      rejectedRows: preview.rejected.slice(0, areaLimits.rejectedRowsListed),
      sample: usable.slice(0, SAMPLE_SIZE).map(({ address, lat, lng }) => ({ address, lat, lng })),
      columns,
    };
  }),

  preparedCommand(
    'importPlaces',
    ({ db }, { input }) => readPlaces(db, input),
    (places) => ({
      async run({ tx }) {
        const report = await storeExaminedPlaces(tx, places);
        return { ...report, rejected: report.rejected.length };
      },
      reply: async (_services, _call, counts) => counts,
    }),
  ),
];
