import { type ReactElement, useEffect } from 'react';
import { Modal, type ModalProps } from 'react-native';

import { createHolds } from '@/utils/holds';

const layers = createHolds();

/** Some dialog or viewer lies over the screens, whoever opened it. */
export const modalIsOpen = layers.held;

/** A modal that covers the system's bars and turns with the phone, which by default it does not. */
export function ModalLayer(props: ModalProps): ReactElement {
  useEffect(() => layers.take(), []);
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
