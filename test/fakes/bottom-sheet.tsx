import {
  createContext,
  Fragment,
  use,
  useId,
  useImperativeHandle,
  useLayoutEffect,
  useState,
} from 'react';

export { View as BottomSheetBackdrop, ScrollView as BottomSheetScrollView } from 'react-native';

const SheetContext = createContext({ close: () => {} });
const HostContext = createContext(null);

/** Renders open sheets after its children, as the library's portal does. */
export function BottomSheetModalProvider({ children }) {
  const [sheetsById, setSheetsById] = useState({});
  return (
    <HostContext value={setSheetsById}>
      {children}
      {Object.entries(sheetsById).map(([id, sheet]) => (
        <Fragment key={id}>{sheet}</Fragment>
      ))}
    </HostContext>
  );
}

/** The library's own mock always renders its children. This one opens and closes. */
export function BottomSheetModal({ ref, handleComponent: Handle, onDismiss, children }) {
  const id = useId();
  const setSheetsById = use(HostContext);
  const [isOpen, setIsOpen] = useState(false);

  function dismiss() {
    setIsOpen(false);
    onDismiss();
  }

  useImperativeHandle(ref, () => ({ present: () => setIsOpen(true), dismiss }));

  useLayoutEffect(() => {
    const sheet = isOpen && (
      <SheetContext value={{ close: dismiss }}>
        <Handle />
        {children}
      </SheetContext>
    );
    setSheetsById((sheets) => ({ ...sheets, [id]: sheet }));
    return () => setSheetsById((sheets) => ({ ...sheets, [id]: null }));
  });

  return null;
}

export function useBottomSheet() {
  return use(SheetContext);
}
