import { createFilePicker } from '@/features/extraction/device/create-file-picker';
import type { FilePicker } from '@/types/extraction';

const filePicker = createFilePicker((fileUri) => URL.revokeObjectURL(fileUri));

let isCameraDenied = false;

/** Refuses the camera until the app opens the system settings. */
export function denyCamera(): void {
  isCameraDenied = true;
}

/** A browser's file input needs no permission, so this simulates the camera's. */
export const browserFilePicker: FilePicker = {
  ...filePicker,
  takePhoto: async () => (isCameraDenied ? { status: 'denied' } : filePicker.takePhoto()),
  openSystemSettings: async () => {
    isCameraDenied = false;
  },
};
