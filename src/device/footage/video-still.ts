/** The picture that a browser's video element shows now, as a JPEG no wider than `widthPx`. */
export async function jpegOf(video: HTMLVideoElement, widthPx = Infinity): Promise<Uint8Array> {
  const scale = Math.min(1, widthPx / video.videoWidth);
  const canvas = new OffscreenCanvas(video.videoWidth * scale, video.videoHeight * scale);
  canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
  return new Uint8Array(await jpeg.arrayBuffer());
}

/** Lends `work` a silent video element that shows its first picture. */
export async function withVideo<T>(
  source: string | MediaStream,
  work: (video: HTMLVideoElement) => T | Promise<T>,
): Promise<T> {
  const video = Object.assign(document.createElement('video'), {
    muted: true,
    playsInline: true,
    preload: 'auto',
  });
  try {
    await new Promise((resolve, reject) => {
      video.onerror = () => reject(new Error(video.error?.message || 'the file does not play'));
      if (typeof source === 'string') Object.assign(video, { onloadeddata: resolve, src: source });
      // A stream draws as black until it plays, and `autoplay` waits for the element to be seen.
      else Object.assign(video, { srcObject: source }).play().then(resolve, reject);
    });
    return await work(video);
  } finally {
    // Frees the decoder now rather than at some later garbage collection.
    video.srcObject = null;
    video.removeAttribute('src');
    video.load();
  }
}
