import { showToast } from '@/components/ui/show-toast';
import { removeFromReview } from '@/features/review/review-actions';
import { useWrite, type Write } from '@/lib/use-write';

/** The write takes the id of the question. */
export function useRemoveFromReview(onRemoved?: () => void): Write<string, void> {
  return useWrite(removeFromReview, {
    onSuccess: () => {
      onRemoved?.();
      showToast('Removed from review. It comes back if you miss it again.');
    },
  });
}
