import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ModalLayer } from '@/components/modal-layer';
import { Page } from '@/components/page';
import type { Clip, Snapshot } from '@/db/schema';
import { clockAt } from '@/features/timeline/clip-time';

import { StoredPicture } from './stored-picture';
import { Zoomable } from './zoomable';

type Props = { clip: Clip; snapshot: Snapshot; onClose(): void };

export function SnapshotViewer({ clip, snapshot, onClose }: Props): ReactElement {
  const title = `Snapshot at ${clockAt(clip, snapshot.tSec).format('HH:mm:ss')}`;
  return (
    <ModalLayer
      aria-label={title}

      onRequestClose={onClose}>
      {/* A modal is a window of its own, which the app's roots for gestures and insets do not reach. */}
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <Page wide title={title} onBack={onClose}>
            <View style={styles.fill}>
              <Zoomable label="Snapshot">
                <StoredPicture whole path={snapshot.filePath} icon="snapshot" style={styles.fill} />
              </Zoomable>
            </View>
          </Page>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
