import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { useCore } from '@/features/use-core';

export const ALBUM_DENIED = {
  title: 'No access to the album',
  text: 'Allow this app to add photos and videos in the system settings, then try again. It never reads your album.',
};

export function AlbumDeniedButtons({ onClose }: { onClose(): void }): ReactElement {
  const { permissions, notices } = useCore();
  const { openSettings } = permissions;
  return (
    <>
      {openSettings && (
        <Button
          compact
          label="Open Settings"
          onPress={() => {
            onClose();
            openSettings().catch(notices.failure('Could not open the settings'));
          }}
        />
      )}
      <Button compact look="secondary" label="Close" onPress={onClose} />
    </>
  );
}

export function AlbumDeniedDialog({ onClose }: { onClose(): void }): ReactElement {
  return (
    <Dialog {...ALBUM_DENIED} onClose={onClose}>
      <AlbumDeniedButtons onClose={onClose} />
    </Dialog>
  );
}
