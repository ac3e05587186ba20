import { File, Paths } from 'expo-file-system';
import { useEffect, useImperativeHandle } from 'react';

/** Each photo is a file in the cache directory whose content names the lens. */
export function MockCameraView({ ref, facing, onCameraReady }) {
  useEffect(() => void onCameraReady(), [onCameraReady]);

  useImperativeHandle(ref, () => ({
    async takePictureAsync() {
      const file = new File(Paths.cache, `${facing}.jpg`);
      file.write(`${facing} camera photo`);
      return { uri: file.uri };
    },
  }));

  return null;
}
