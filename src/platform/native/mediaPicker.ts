import { keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import {
  type Asset,
  type CameraOptions,
  type ImageLibraryOptions,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import type { MediaPicker, PickedFile, PickResult, PickSource } from '@platform';

import { convertUriToPath, getFileSize } from './fileSystem';
import { isCancellation } from './pickerErrors';

type AssetKind = 'photo' | 'video';

const DEFAULT_FILES = {
  photo: { fileName: 'photo.jpg', mimeType: 'image/jpeg' },
  video: { fileName: 'video.mp4', mimeType: 'video/mp4' },
  pdf: { fileName: 'document.pdf', mimeType: 'application/pdf' },
};

async function describeAsset(kind: AssetKind, asset: Asset): Promise<PickedFile> {
  if (!asset.uri) throw new Error(`The picker returned a ${kind} without a URI`);
  return {
    kind,
    uri: asset.uri,
    fileName: asset.fileName ?? DEFAULT_FILES[kind].fileName,
    mimeType: asset.type ?? DEFAULT_FILES[kind].mimeType,
    sizeBytes: asset.fileSize || (await getFileSize(convertUriToPath(asset.uri))),
    width: asset.width,
    height: asset.height,
    durationSec: asset.duration,
  };
}

async function pickAssets(
  kind: AssetKind,
  source: PickSource,
  limits: Pick<CameraOptions & ImageLibraryOptions, 'durationLimit' | 'selectionLimit'>,
): Promise<PickResult> {
  // Without the permission, iOS shows a black viewfinder. Android's camera app needs none.
  if (source === 'camera' && Platform.OS === 'ios') {
    const status = await request(PERMISSIONS.IOS.CAMERA);
    if (status === RESULTS.UNAVAILABLE) return { status: 'unavailable' };
    if (status !== RESULTS.GRANTED) return { status: 'denied' };
  }
  const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
  const { assets, didCancel, errorCode } = await launchPicker({
    mediaType: kind,
    // iOS then converts HEIC to JPEG and HEVC to H.264, which every phone decodes.
    assetRepresentationMode: 'compatible',
    presentationStyle: 'fullScreen',
    ...limits,
  });
  if (errorCode) return { status: errorCode === 'permission' ? 'denied' : 'unavailable' };
  if (didCancel || !assets?.length) return { status: 'cancelled' };
  const files = await Promise.all(assets.map(asset => describeAsset(kind, asset)));
  return { status: 'picked', files };
}

async function pickPdf(): Promise<PickResult> {
  const { fileName, mimeType } = DEFAULT_FILES.pdf;
  try {
    const [document] = await pick({ type: [types.pdf] });
    const [copy] = await keepLocalCopy({
      files: [{ uri: document.uri, fileName }],
      destination: 'cachesDirectory',
    });
    if (copy.status !== 'success') return { status: 'unavailable' };
    const file: PickedFile = {
      kind: 'pdf',
      uri: copy.localUri,
      fileName: document.name ?? fileName,
      mimeType,
      // A cloud provider may report no size.
      sizeBytes: await getFileSize(convertUriToPath(copy.localUri)),
    };
    return { status: 'picked', files: [file] };
  } catch (error) {
    if (isCancellation(error)) return { status: 'cancelled' };
    throw error;
  }
}

export const mediaPicker: MediaPicker = {
  pickPhotos: (source, maxCount) => pickAssets('photo', source, { selectionLimit: maxCount }),
  pickVideo: (source, maxDurationSec) =>
    pickAssets('video', source, { selectionLimit: 1, durationLimit: maxDurationSec }),
  pickPdf,
};
