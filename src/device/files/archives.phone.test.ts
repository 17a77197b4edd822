import { unzipEntry, zipFolder } from './archives';
import { openMediaFiles } from './files';

test('cancelling an export’s zip leaves a region’s unzip running', async () => {
  const files = await openMediaFiles((error) => Promise.reject(error));
  await files.write('parts/map.db', new Uint8Array(3));
  await files.write('region/other', new Uint8Array(1));
  await zipFolder('parts', 'region.zip');

  const cancel = new AbortController();
  const unzipping = unzipEntry('region.zip', 'map.db', 'region');
  const zipping = zipFolder('parts', 'incident.zip', cancel.signal);
  await null;
  cancel.abort();

  expect(await Promise.allSettled([unzipping, zipping])).toMatchObject([
    { status: 'fulfilled' },
    { reason: { code: 'ERR_CANCELLED' } },
  ]);
  expect(await files.size('region/map.db')).toBe(3);
});
