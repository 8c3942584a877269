import { Portal } from '@gorhom/portal';
import { useImperativeHandle, useState, type PropsWithChildren, type Ref } from 'react';

export { PortalProvider as BottomSheetModalProvider } from '@gorhom/portal';
export { ScrollView as BottomSheetScrollView } from 'react-native';

/** Unlike the library's own mock, this renders its content in a portal, and only while presented. */
export function BottomSheetModal({ ref, children }: PropsWithChildren<{ ref: Ref<unknown> }>) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }));
  return isPresented ? <Portal>{children}</Portal> : null;
}

export function useBottomSheetModal() {
  return { dismissAll: jest.fn() };
}
