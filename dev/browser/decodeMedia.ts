export async function decodeImage(uri: string): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  return image;
}

/** Resolves once the first frame can be drawn. */
export function decodeVideo(uri: string): Promise<HTMLVideoElement> {
  return new Promise((resolve, reject) => {
    const video = document.createElement('video');
    // `loadeddata` fires before a frame is ready for a canvas; the end of a seek does not.
    video.onloadedmetadata = () => (video.currentTime = 0.001);
    video.onseeked = () => resolve(video);
    video.onerror = () => reject(new Error(`Cannot decode the video at ${uri}`));
    video.src = uri;
  });
}
