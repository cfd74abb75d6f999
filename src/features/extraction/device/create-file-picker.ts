import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Linking } from 'react-native';

import { MAX_BATCH_FILE_COUNT } from '@/features/extraction/import-limits';
import type { FilePicker, PickedFile } from '@/types/extraction';

const CAMERA_JPEG_QUALITY = 0.8;

/** `deleteFile` deletes one of the pickers' cache copies, if it still exists. */
export function createFilePicker(deleteFile: (fileUri: string) => void): FilePicker {
  return {
    takePhoto: async () => {
      const { granted } = await requestCameraPermissionsAsync();
      if (!granted) return { status: 'denied' };

      const { assets } = await launchCameraAsync({ quality: CAMERA_JPEG_QUALITY });
      if (!assets?.[0]) return { status: 'cancelled' };
      return { status: 'captured', file: mapCameraAsset(assets[0]) };
    },

    claimPendingPhoto: async () => {
      const result = await getPendingResultAsync();
      if (result === null) return null;
      if ('code' in result) {
        throw new Error(`getPendingResultAsync returned code ${result.code}: ${result.message}`);
      }
      return result.assets?.[0] ? mapCameraAsset(result.assets[0]) : null;
    },

    // The system photo picker needs no permission.
    pickImages: async ({ allowsMultiple }) => {
      const { assets } = await launchImageLibraryAsync({
        allowsMultipleSelection: allowsMultiple,
        selectionLimit: allowsMultiple ? MAX_BATCH_FILE_COUNT : 1,
        orderedSelection: true,
      });
      return (assets ?? []).map(mapImageAsset);
    },

    pickPdfs: async ({ allowsMultiple }) => {
      const { assets } = await getDocumentAsync({
        type: 'application/pdf',
        multiple: allowsMultiple,
        copyToCacheDirectory: true,
        base64: false,
      });
      return (assets ?? []).map(({ uri, name, size = 0 }) => ({
        uri,
        name,
        kind: 'pdf',
        byteCount: size,
      }));
    },

    discardFiles: async (files) => files.forEach((file) => deleteFile(file.uri)),
    openSystemSettings: () => Linking.openSettings(),
  };
}

function mapCameraAsset(asset: ImagePickerAsset): PickedFile {
  return { ...mapImageAsset(asset), name: null, kind: 'scan' };
}

function mapImageAsset({ uri, fileName, mimeType, fileSize = 0 }: ImagePickerAsset): PickedFile {
  const kind = mimeType === 'image/png' ? 'screenshot' : 'photo';
  return { uri, name: fileName ?? null, kind, byteCount: fileSize };
}
