export { ChatWallpaper } from './components/ChatWallpaper';
export { DefaultWallpaperPicker } from './components/DefaultWallpaperPicker';
export { WallpaperRow } from './components/WallpaperRow';
export { WallpaperScreen } from './screens/WallpaperScreen';
export { startWallpaperCleanup } from './services/wallpaperPhotos';
