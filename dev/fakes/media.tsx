import { useImperativeHandle, type ReactElement } from 'react';
import { View } from 'react-native';
import type {
  ImageEncoder,
  JpegFile,
  JpegOptions,
  MediaPicker,
  MediaViews,
  PdfViewProps,
  PickResult,
  VideoViewProps,
} from '@platform';
import type { FakeFileStore } from './files';

export class FakeMediaPicker implements MediaPicker {
  /** What the user does in the next picker. */
  result: PickResult = { status: 'cancelled' };

  constructor(private readonly store: FakeFileStore) {}

  pickPhotos = this.pickFiles;
  pickVideo = this.pickFiles;
  pickPdf = this.pickFiles;

  private async pickFiles(): Promise<PickResult> {
    if (this.result.status === 'picked') {
      this.result.files.forEach(file => this.store.temporaryFiles.set(file.uri, file.sizeBytes));
    }
    return this.result;
  }
}

/** Treats every input as a 4:3 landscape image larger than `maxEdgePixels`. */
export class FakeImageEncoder implements ImageEncoder {
  readonly requests: { uri: string; options: JpegOptions }[] = [];

  constructor(private readonly store: FakeFileStore) {}

  async resizePhoto(uri: string, options: JpegOptions): Promise<JpegFile> {
    this.requests.push({ uri, options });
    const file = {
      uri: `file:///temporary/encoded-${this.requests.length}.jpg`,
      sizeBytes: 200_000,
      width: options.maxEdgePixels,
      height: Math.round(options.maxEdgePixels * 0.75),
    };
    this.store.temporaryFiles.set(file.uri, file.sizeBytes);
    return file;
  }

  async extractVideoFrame(uri: string, options: JpegOptions): Promise<JpegFile> {
    return this.resizePhoto(uri, options);
  }
}

/**
 * Each view passes its props to a host element, so a test reads them and fires their events:
 * `fireEvent(screen.getByTestId('video-view'), 'load', 12)`.
 */
export class FakeMediaViews implements MediaViews {
  readonly seekPositionsSec: number[] = [];

  VideoView = createFakeVideoView(this.seekPositionsSec);

  PdfView = (props: PdfViewProps): ReactElement => <View testID="pdf-view" {...props} />;
}

function createFakeVideoView(seekPositionsSec: number[]): MediaViews['VideoView'] {
  return function FakeVideoView({ ref, ...props }: VideoViewProps): ReactElement {
    useImperativeHandle(ref, () => ({ seekTo: positionSec => seekPositionsSec.push(positionSec) }));
    return <View testID="video-view" {...props} />;
  };
}
