import { launchImageLibrary } from 'react-native-image-picker';
import type { Device } from '../utils/device';

const LONGEST_SIDE = 1600;

export const pickPhotos: Device['pickPhotos'] = async most => {
  const { assets = [], errorCode } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: most,
    maxWidth: LONGEST_SIDE,
    maxHeight: LONGEST_SIDE,
    quality: 0.8,
    // Has iOS hand over JPEG for a HEIC photo, which the server cannot read.
    assetRepresentationMode: 'compatible',
  });
  if (errorCode) {
    return errorCode === 'permission' ? 'refused' : 'failed';
  }
  return assets.flatMap(({ uri, type = 'image/jpeg' }) =>
    uri ? [{ uri, file: { uri, type, name: 'photo' } }] : [],
  );
};
