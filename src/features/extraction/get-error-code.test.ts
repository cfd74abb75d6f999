import { getErrorCode } from '@/features/extraction/get-error-code';

it.each(['database or disk is full', 'disk I/O error'])(
  'does not blame the file for "%s"',
  (message) => {
    expect(getErrorCode(new Error(message))).toBe('DISK_FULL');
  },
);
