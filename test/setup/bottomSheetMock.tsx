import { type ComponentType, type ReactNode, type Ref, useImperativeHandle, useState } from 'react';

interface BottomSheetModalProps {
  ref: Ref<{ present: () => void; dismiss: () => void }>;
  children: ReactNode;
  footerComponent?: ComponentType;
  onDismiss?: () => void;
}

/** Replaces the library's own mock, which renders its content while it is closed. */
export function BottomSheetModal({
  ref,
  children,
  footerComponent: Footer,
  onDismiss,
}: BottomSheetModalProps) {
  const [isPresented, setIsPresented] = useState(false);

  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => {
      setIsPresented(false);
      if (isPresented) onDismiss?.();
    },
  }));

  if (!isPresented) return null;
  return (
    <>
      {children}
      {Footer && <Footer />}
    </>
  );
}

export function BottomSheetFooter({ children }: { children: ReactNode }) {
  return children;
}
