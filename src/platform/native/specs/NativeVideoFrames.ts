import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** Implemented by VideoFramesModule in android/ and ios/. */
export interface Spec extends TurboModule {
  /** Writes the first frame of the video at `videoPath` to `jpegPath`, upright and at full size. */
  writeFirstFrame(videoPath: string, jpegPath: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('VideoFrames');
