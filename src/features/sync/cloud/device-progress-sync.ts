import { Platform } from 'react-native';

import { createProgressSync } from '@/features/sync/cloud/create-progress-sync';
import { createDriveFileStore } from '@/features/sync/cloud/drive-file-store';
import { createICloudFileStore } from '@/features/sync/cloud/icloud-file-store';

export const deviceProgressSync = createProgressSync(
  Platform.OS === 'ios' ? createICloudFileStore() : createDriveFileStore(),
);
