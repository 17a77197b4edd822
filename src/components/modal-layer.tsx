import type { ReactElement } from 'react';
import { Modal, type ModalProps } from 'react-native';

/** A modal that covers the system's bars and turns with the phone, which by default it does not. */
export function ModalLayer(props: ModalProps): ReactElement {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      {...props}
    />
  );
}
