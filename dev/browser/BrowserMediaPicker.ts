import type { MediaPicker, PickResult, PickSource, PickedFile } from '@platform';

import type { BrowserFileStore } from './BrowserFileStore';
import { decodeImage, decodeVideo } from './decodeMedia';

type FileKind = PickedFile['kind'];

const acceptedTypes: Record<FileKind, string> = {
  photo: 'image/*',
  video: 'video/*',
  pdf: 'application/pdf',
};

function openFileChooser(kind: FileKind, source: PickSource, maxCount: number): Promise<File[]> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = acceptedTypes[kind];
    input.multiple = maxCount > 1;
    if (source === 'camera') input.setAttribute('capture', 'environment');
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])].slice(0, maxCount));
    input.click();
  });
}

async function measureFile(kind: FileKind, uri: string): Promise<Partial<PickedFile>> {
  if (kind === 'photo') {
    const { width, height } = await decodeImage(uri);
    return { width, height };
  }
  if (kind === 'video') {
    const video = await decodeVideo(uri);
    return { width: video.videoWidth, height: video.videoHeight, durationSec: video.duration };
  }
  return {};
}

export class BrowserMediaPicker implements MediaPicker {
  /** When set, each picker ends with this status and opens no file chooser. */
  refusal: 'denied' | 'unavailable' | null = null;

  constructor(private readonly store: BrowserFileStore) {}

  pickPhotos(source: PickSource, maxCount: number): Promise<PickResult> {
    return this.pickFiles('photo', source, maxCount);
  }

  pickVideo(source: PickSource): Promise<PickResult> {
    return this.pickFiles('video', source, 1);
  }

  pickPdf(): Promise<PickResult> {
    return this.pickFiles('pdf', 'library', 1);
  }

  private async pickFiles(
    kind: FileKind,
    source: PickSource,
    maxCount: number,
  ): Promise<PickResult> {
    if (this.refusal) return { status: this.refusal };
    const files = await openFileChooser(kind, source, maxCount);
    if (files.length === 0) return { status: 'cancelled' };
    return {
      status: 'picked',
      files: await Promise.all(files.map(file => this.describeFile(kind, file))),
    };
  }

  private async describeFile(kind: FileKind, file: File): Promise<PickedFile> {
    const uri = this.store.createTemporaryFile(file);
    // A phone's picker also returns a file that it cannot decode, without measurements.
    const measurements = await measureFile(kind, uri).catch(() => ({}));
    return {
      kind,
      uri,
      fileName: file.name,
      mimeType: file.type,
      sizeBytes: file.size,
      ...measurements,
    };
  }
}
