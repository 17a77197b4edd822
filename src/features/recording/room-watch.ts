import type { Core } from '@/features/core';
import type { Recycler, Room } from '@/features/storage/recycler';

const NOTICE_ID = 'storage';

const TEXTS = {
  low: 'Storage is nearly full. Unprotect or delete clips, or recording will stop.',
  full: 'Storage full — unprotect or delete clips',
};

/** Recycles, tells the driver how storage stands, and answers whether recording may go on. */
export type RoomWatch = (options: { recording: boolean; announce: boolean }) => Promise<boolean>;

export function createRoomWatch({ notices }: Pick<Core, 'notices'>, recycle: Recycler): RoomWatch {
  let told: Room = 'enough';
  return async ({ recording, announce }) => {
    const room = await recycle({ recording }).catch(
      notices.failure('Storage could not be checked'),
    );
    // A check that fails must not cost footage; a disk that is really full stops the camera itself.
    if (!room) return true;
    if (announce && (room === 'full' || room !== told)) {
      told = room;
      if (room === 'enough') notices.withdraw(NOTICE_ID);
      else
        notices.post({
          id: NOTICE_ID,
          tone: room === 'full' ? 'error' : 'warning',
          text: TEXTS[room],
        });
    }
    return room !== 'full';
  };
}
