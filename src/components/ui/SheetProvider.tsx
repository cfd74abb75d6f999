import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

const useOpenSheetCount = create(() => 0);

/** Hosts every `Sheet` above `children`, and hides them from screen readers while one is open. */
export function SheetProvider({ children }: PropsWithChildren): ReactNode {
  const isCovered = useOpenSheetCount() > 0;
  return (
    <BottomSheetModalProvider>
      <View collapsable={false} aria-hidden={isCovered} className="flex-1">
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}

/** Counts a sheet as open until the returned function is called. */
export function registerOpenSheet(): () => void {
  useOpenSheetCount.setState((count) => count + 1);
  return () => useOpenSheetCount.setState((count) => count - 1);
}
