import { createContext, use, useImperativeHandle, useState } from 'react';

export { View as BottomSheetBackdrop, ScrollView as BottomSheetScrollView } from 'react-native';
export { Fragment as BottomSheetModalProvider } from 'react';

const SheetContext = createContext({ close: () => {} });

/** The library's own mock always renders its children. This one opens and closes. */
export function BottomSheetModal({ ref, handleComponent: Handle, onDismiss, children }) {
  const [isOpen, setIsOpen] = useState(false);

  function dismiss() {
    setIsOpen(false);
    onDismiss();
  }

  useImperativeHandle(ref, () => ({ present: () => setIsOpen(true), dismiss }));

  return (
    isOpen && (
      <SheetContext value={{ close: dismiss }}>
        <Handle />
        {children}
      </SheetContext>
    )
  );
}

export function useBottomSheet() {
  return use(SheetContext);
}
