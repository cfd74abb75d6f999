import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/use-announcement';

export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="caption" color="danger">
      {message}
    </Text>
  );
}
