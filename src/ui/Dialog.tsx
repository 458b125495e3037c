import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { Keyboard, Modal, Platform } from 'react-native';

import { useIsPresentable } from './dialogQueue';
import { closeKeypad } from './keypad/keypadStore';
import { WindowShownContext } from './useAutoFocus';

const ParentDialogContext = createContext<string | null>(null);

interface DialogProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** A transparent layer over the whole window. It is open while mounted. */
export function Dialog({ label, onClose, children }: DialogProps): ReactElement | null {
  const id = useId();
  const isPresentable = useIsPresentable(id, use(ParentDialogContext));
  const [isShown, setIsShown] = useState(false);
  useLayoutEffect(() => {
    // A `KeyboardAvoidingView` does not avoid a keyboard that opened before it mounted.
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);
  if (!isPresentable) return null;

  const handleBack = (): void => {
    const isHandled = Platform.OS === 'android' && closeKeypad();
    if (!isHandled) onClose();
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onShow={() => setIsShown(true)}
      onRequestClose={handleBack}
    >
      <ParentDialogContext value={id}>
        <WindowShownContext value={isShown}>{children}</WindowShownContext>
      </ParentDialogContext>
    </Modal>
  );
}
