import type { ComponentType, Ref } from 'react';

export interface LocalFile {
  uri: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
}

export interface PickedFile extends LocalFile {
  kind: 'photo' | 'video' | 'pdf';
  width?: number;
  height?: number;
  durationSec?: number;
}

/** Picked files are temporary copies that the caller moves or deletes. */
export type PickResult =
  | { status: 'picked'; files: PickedFile[] }
  | { status: 'cancelled' }
  | { status: 'denied' }
  | { status: 'unavailable' };

export type PickSource = 'library' | 'camera';

export interface MediaPicker {
  pickPhotos(source: PickSource, maxCount: number): Promise<PickResult>;
  pickVideo(source: PickSource, maxDurationSec: number): Promise<PickResult>;
  pickPdf(): Promise<PickResult>;
}

export interface JpegOptions {
  maxEdgePixels: number;
  /** From 0 to 100. */
  quality: number;
}

export interface JpegFile {
  uri: string;
  sizeBytes: number;
  width: number;
  height: number;
}

/** Both methods write an upright, temporary JPEG without metadata, and never scale up. */
export interface ImageEncoder {
  resizePhoto(uri: string, options: JpegOptions): Promise<JpegFile>;
  extractVideoFrame(uri: string, options: JpegOptions): Promise<JpegFile>;
}

export interface StoredFile {
  name: string;
  sizeBytes: number;
  modifiedAtMs: number;
}

/**
 * The app's private files, excluded from backups. A `path` is relative, such as `outbox/<id>.jpg`.
 * Persist paths, never URIs: the iOS container moves on each update.
 */
export interface FileStore {
  /** Resolves to a URI for `Image`, `VideoView` or `PdfView`, or to null when no file exists. */
  getUri(path: string): Promise<string | null>;
  /** Moves a temporary file to `path`, creating its directory. */
  importFile(temporaryUri: string, path: string): Promise<void>;
  deleteTemporaryFile(temporaryUri: string): Promise<void>;
  listFiles(directory: string): Promise<StoredFile[]>;
  /** Deletes a file or a directory tree. A missing `path` is not an error. */
  deletePath(path: string): Promise<void>;
  /** Deletes every stored file and every temporary copy. */
  eraseAll(): Promise<void>;
  /** Copies a stored file to the OS's downloads or save dialog. */
  exportFile(path: string, fileName: string, mimeType: string): Promise<'saved' | 'cancelled'>;
}

export interface RemoteSource {
  url: string;
  headers: Record<string, string>;
}

export interface TransferRequest extends RemoteSource {
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export type UploadPart =
  | { name: string; value: string }
  | { name: string; path: string; fileName: string; mimeType: string };

export interface TransferResponse {
  status: number;
  /** The response text; empty after a successful download. */
  body: string;
  retryAfterSeconds?: number;
}

/** Streams between the network and `FileStore`. Rejects only when aborted or without a response. */
export interface FileTransfer {
  uploadMultipart(request: TransferRequest, parts: UploadPart[]): Promise<TransferResponse>;
  /** Leaves a file at `path` only after a complete 200 response. */
  downloadFile(request: TransferRequest, path: string): Promise<TransferResponse>;
}

export interface VideoHandle {
  seekTo(positionSec: number): void;
}

/** A surface without controls or a disk cache, which fills its parent. */
export interface VideoViewProps {
  ref?: Ref<VideoHandle>;
  source: RemoteSource | { uri: string };
  isPaused: boolean;
  isMuted: boolean;
  onLoad: (durationSec: number) => void;
  onProgress: (positionSec: number) => void;
  onEnd: () => void;
  onError: () => void;
}

/** Scrolling pages that fill their parent. A `blob` source is rendered from memory only. */
export interface PdfViewProps {
  source: { uri: string } | { blob: Blob };
  /** `pageNumber` starts at 1. Also called after loading. */
  onPageChange: (pageNumber: number, pageCount: number) => void;
  onError: (reason: 'password' | 'unreadable') => void;
}

export interface MediaViews {
  VideoView: ComponentType<VideoViewProps>;
  PdfView: ComponentType<PdfViewProps>;
}
