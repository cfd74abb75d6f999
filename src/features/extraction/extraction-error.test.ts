import { getErrorCode } from '@/features/extraction/extraction-error';

it.each(['database or disk is full', 'disk I/O error'])(
  'returns DISK_FULL for the SQLite message "%s"',
  (message) => {
    expect(getErrorCode(new Error(message))).toBe('DISK_FULL');
  },
);
