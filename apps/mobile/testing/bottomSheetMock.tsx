import { useImperativeHandle, useState, type PropsWithChildren, type Ref } from 'react';

export { Fragment as BottomSheetModalProvider } from 'react';
export {
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
} from 'react-native';

/** Unlike the library's own mock, this renders its content only while presented. */
export function BottomSheetModal({ ref, children }: PropsWithChildren<{ ref: Ref<unknown> }>) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }));
  return isPresented ? children : null;
}

export function useBottomSheetModal() {
  return { dismissAll: jest.fn() };
}
