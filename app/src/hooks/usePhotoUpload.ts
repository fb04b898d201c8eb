import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { useState } from 'react';
import { useUploadPhotoMutation } from '../services/api/venues';
import { useAction } from './useAction';

/** `pick(max)` opens the phone's library, then uploads each chosen photo and hands over its URL. */
export function usePhotoUpload(onUploaded: (url: string) => void) {
  const [uploadPhoto] = useUploadPhotoMutation();
  const [waiting, setWaiting] = useState(0);

  const { run } = useAction(async (max: number) => {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: max > 1,
      selectionLimit: max,
      // HEIC arrives as JPEG: on iOS by this mode, and on Android by any quality below 1.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
      quality: 0.8,
    });
    const photos = assets?.slice(0, max) ?? [];
    try {
      for (const [index, { uri, mimeType, fileName }] of photos.entries()) {
        setWaiting(photos.length - index);
        const { url } = await uploadPhoto({ photo: { uri, mimeType, fileName } }).unwrap();
        onUploaded(url);
      }
    } finally {
      setWaiting(0);
    }
  });

  return { pick: run, waiting };
}
