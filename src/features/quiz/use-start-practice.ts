import { useNavigation } from '@react-navigation/native';

import { showToast } from '@/components/ui/show-toast';
import { useLimitedWrite } from '@/features/billing/use-limited-write';
import type { PracticeScope } from '@/features/quiz/practice-repository';
import { startPractice } from '@/features/quiz/start-session';
import type { Write } from '@/lib/use-write';

export function useStartPractice(): Write<PracticeScope, string | null> {
  const navigation = useNavigation();
  return useLimitedWrite(startPractice, {
    onSuccess: (sessionId) => {
      if (sessionId === null) {
        showToast('No questions to practise yet. Generate some from a source.');
      } else {
        navigation.navigate('Quiz', { sessionId });
      }
    },
  });
}
