import { expect, jest, test } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import NativeFormData from 'react-native/Libraries/Network/FormData';

import { createHttpClient } from '@/api/http-client';
import { storePhoto } from '@/features/identity/photo-storage';

// Jest keeps Node's FormData. A phone has React Native's, with Expo's patch.
globalThis.FormData = jest
  .requireActual('expo/src/winter/FormData')
  .installFormDataPatch(NativeFormData);

/** Replaces the native half of Expo's `fetch`, so that no request leaves the process. */
function mockNativeRequest() {
  const { NativeRequest, NativeResponse } = globalThis.expo.modules.ExpoFetchModule;
  Object.assign(NativeResponse.prototype, { status: 200, _rawHeaders: [], text: async () => '{}' });
  return jest.spyOn(NativeRequest.prototype, 'start');
}

test('a stored photo is uploaded as a multipart file, beside the text fields', async () => {
  const startRequest = mockNativeRequest();
  const cameraFile = new File(Paths.cache, 'selfie.jpg');
  cameraFile.write('photo bytes');
  const { file } = await storePhoto(cameraFile.uri);

  const sendRequest = createHttpClient({
    baseUrl: 'https://onefold.invalid',
    getToken: () => null,
  });
  await sendRequest('POST /kyc', { body: { fullName: 'Zoë Okafor', selfie: file } });

  const [, { headers }, bodyBytes] = startRequest.mock.lastCall;
  const [mediaType, boundary] = new Map(headers).get('Content-Type').split('; boundary=');
  expect(mediaType).toBe('multipart/form-data');
  expect(new TextDecoder().decode(bodyBytes).split('\r\n')).toEqual([
    `--${boundary}`,
    'content-disposition: form-data; name="fullName"',
    '',
    'Zoë Okafor',
    `--${boundary}`,
    'content-disposition: form-data; name="selfie"; filename="selfie.jpg"',
    '',
    'photo bytes',
    `--${boundary}--`,
    '',
  ]);
});
