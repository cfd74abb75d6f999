import {
  type ComponentType,
  createContext,
  type Dispatch,
  Fragment,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
  type SetStateAction,
  use,
  useId,
  useImperativeHandle,
  useLayoutEffect,
  useState,
} from 'react';

export { View as BottomSheetBackdrop, ScrollView as BottomSheetScrollView } from 'react-native';

type SheetsById = Record<string, ReactNode>;

type ModalProps = PropsWithChildren<{
  ref: Ref<{ present: () => void; dismiss: () => void }>;
  handleComponent: ComponentType;
  onDismiss: () => void;
}>;

const SheetContext = createContext({ close: () => {} });
const HostContext = createContext<Dispatch<SetStateAction<SheetsById>>>(() => {});

/** Renders open sheets after its children, as the library's portal does. */
export function BottomSheetModalProvider({ children }: PropsWithChildren) {
  const [sheetsById, setSheetsById] = useState<SheetsById>({});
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
export function BottomSheetModal({
  ref,
  handleComponent: Handle,
  onDismiss,
  children,
}: ModalProps) {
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
