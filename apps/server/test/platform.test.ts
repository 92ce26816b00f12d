import { endpoints } from '@errand/contract';
import { validate } from '@readme/openapi-parser';
import { expect, test } from 'vitest';
import { refusal, useWorld } from './support/use-world';

const world = await useWorld();

test('/openapi.json is valid, and describes every endpoint of the contract', async () => {
  const document = await (await fetch(`${world.url}/openapi.json`)).json();
  const operations = Object.values(document.paths).flatMap(Object.values);
  expect(operations.map(({ operationId }) => operationId).sort()).toEqual(Object.keys(endpoints).sort());
  expect(document.paths['/v1/tasks/{taskId}/cancel'].post).toMatchObject({
    parameters: [{ name: 'taskId', in: 'path', required: true }, { $ref: '#/components/parameters/IdempotencyKey' }],
    requestBody: { content: { 'application/json': { schema: { required: ['feeMinor'] } } } },
  });
  expect(await validate(document)).toMatchObject({ valid: true });
});

test('a refusal is a problem document with a stable code and plain words', async () => {
  const response = await fetch(`${world.url}/v1/account`);
  expect(response.headers.get('content-type')).toContain('application/problem+json');
  expect(await response.json()).toEqual({
    status: 401,
    code: 'unauthenticated',
    title: 'Please sign in again.',
    details: {},
  });
});

test('staff switch a gate, and the app’s config follows', async () => {
  const [staff, { api }] = [await world.staff(), world.client()];
  expect((await api.getConfig()).flags).toEqual({ video_calls_enabled: true });
  await staff.api.setFlag({ flag: 'video_calls_enabled', isOn: false });
  expect(await api.getConfig()).toMatchObject({ flags: { video_calls_enabled: false }, defaultCountry: 'IN' });
});

test('a crash is logged with its frames, and free text is refused', async () => {
  const { api } = world.client();
  const crash = {
    platform: 'android',
    appVersion: '0.1.0',
    errorName: 'TypeError',
    frames: ['render@index.bundle:1:2345'],
  };
  await api.reportCrash(crash);
  expect(await refusal(api.reportCrash({ ...crash, frames: ['no user someone@example.org'] }))).toBe('invalid_request');
  expect(await world.db.selectFrom('analytics_events').select(['name', 'properties']).execute()).toEqual([
    { name: 'app_crashed', properties: crash },
  ]);
});
