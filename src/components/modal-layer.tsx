import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useEffectEvent,
  useId,
} from 'react';
import { Modal, type ModalProps } from 'react-native';

import { useObservable } from '@/hooks/use-observable';
import { createObservable, type Observable } from '@/utils/observable';

/** The topmost is last. */
const layers = createObservable<{ id: string; close(): void }[]>([]);

const OwnLayerId = createContext<string | undefined>(undefined);

/** What the driver must see even over a modal, which nothing in the screens can cover. */
export const AboveModals = createContext<ReactNode>(null);

/** Some dialog or viewer lies over the screens, whoever opened it. */
export const modalIsOpen: Observable<boolean> = {
  get: () => layers.get().length > 0,
  subscribe: (listener) => layers.subscribe((open) => listener(open.length > 0)),
};

/** False while a modal lies over the caller. */
export function useIsOnTop(): boolean {
  return useObservable(layers).at(-1)?.id === use(OwnLayerId);
}

export function closeModals(): void {
  for (const { close } of layers.get()) close();
}

type Props = ModalProps & { onRequestClose(): void };

/** A modal that covers the system's bars and turns with the phone, which by default it does not. */
export function ModalLayer({ children, ...props }: Props): ReactElement {
  const id = useId();
  const above = use(AboveModals);
  const close = useEffectEvent(() => props.onRequestClose());
  useEffect(() => {
    layers.set([...layers.get(), { id, close: () => close() }]);
    return () => layers.set(layers.get().filter((layer) => layer.id !== id));
  }, [id]);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      {...props}>
      <OwnLayerId value={id}>
        {children}
        {above}
      </OwnLayerId>
    </Modal>
  );
}
