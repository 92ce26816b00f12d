import { expect, jest, test } from '@jest/globals';

function serverUrlWith(scriptURL, settings) {
  let url = '';
  jest.isolateModules(() => {
    jest.spyOn(require('react-native').NativeModules.SourceCode, 'getConstants').mockReturnValue({ scriptURL });
    Object.assign(process.env, { EXPO_PUBLIC_SERVER_URL: '', EXPO_PUBLIC_SERVER_PORT: '', ...settings });
    url = require('@/device/serverUrl').serverUrl;
  });
  return url;
}

test('a phone looks for the server where its JavaScript came from, unless a setting says otherwise', () => {
  const bundle = 'http://laptop.test:8081/index.bundle?dev=true';
  expect(serverUrlWith(bundle, {})).toBe('http://laptop.test:4000');
  expect(serverUrlWith(bundle, { EXPO_PUBLIC_SERVER_PORT: '4100' })).toBe('http://laptop.test:4100');
  expect(serverUrlWith('assets://index.bundle', { EXPO_PUBLIC_SERVER_URL: 'https://errands.test/' })).toBe(
    'https://errands.test',
  );
});
