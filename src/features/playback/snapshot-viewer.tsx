import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ModalLayer } from '@/components/modal-layer';
import { NoticeSlot } from '@/components/notice-slot';
import { Page } from '@/components/page';

import { StoredPicture } from './stored-picture';
import { Zoomable } from './zoomable';

type Props = { title: string; path: string; onClose(): void };

export function SnapshotViewer({ title, path, onClose }: Props): ReactElement {
  const [aspect, setAspect] = useState<number>();
  return (
    <ModalLayer aria-label={title} onRequestClose={onClose}>
      {/* A modal is a window of its own, which the app's roots for gestures and insets do not reach. */}
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <Page wide title={title} onBack={onClose}>
            <View style={styles.fill}>
              <Zoomable label="Snapshot" aspect={aspect}>
                <StoredPicture
                  whole
                  path={path}
                  onAspect={setAspect}
                  icon="snapshot"
                  style={styles.fill}
                />
              </Zoomable>
            </View>
            <NoticeSlot urgentOnly />
          </Page>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
