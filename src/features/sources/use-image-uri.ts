import { skipToken, useQuery } from '@tanstack/react-query';

import { useServices } from '@/lib/use-services';

/** Returns a displayable URI for a stored image, or undefined while it resolves or if it has none. */
export function useImageUri(imagePath: string | null): string | undefined {
  const { imageStore } = useServices();
  return useQuery({
    queryKey: ['imageUri', imagePath],
    queryFn: imagePath === null ? skipToken : () => imageStore.resolveUri(imagePath),
    // A stored image never changes, so no write needs to invalidate its URI.
    staleTime: 'static',
  }).data;
}
