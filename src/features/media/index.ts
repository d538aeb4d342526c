export { AttachButton } from './components/attach/AttachButton';
export { MessageAttachment } from './components/bubble/MessageAttachment';
export { AttachmentPreviewScreen } from './screens/AttachmentPreviewScreen';
export { GalleryScreen } from './screens/GalleryScreen';
export { MediaViewerScreen } from './screens/MediaViewerScreen';
export { startGalleryUpdates } from './services/galleryQueries';
export { startMediaCache } from './services/MediaCache';
export { startPendingLeases } from './services/PendingLeases';
