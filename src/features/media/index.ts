export { ClipPlayer } from './components/ClipPlayer';
export { MediaProvider } from './components/MediaProvider';
export { MediaStatusLine } from './components/MediaStatusLine';
export { MiniPlayer } from './components/MiniPlayer';
export { PlayButton } from './components/PlayButton';
export { RecordingView } from './components/RecordingView';
export { RecordSheet } from './components/RecordSheet';
export { TrackPlayer } from './components/TrackPlayer';
export { usePrivateAssets, useSharedAssets } from './hooks/useAssets';
export { useImageUri } from './hooks/useLocalCopy';
export { useMediaPicker, type MediaPicker } from './hooks/useMediaPicker';
export { usePausePlaybackOnUnmount } from './hooks/usePlayback';
export { useRecorder, useRecordingRecovery } from './hooks/useRecorder';
export { readPrivateAsset } from './services/assetCollections';
export { removeAllLocalMedia } from './services/localMedia';
export { MEDIA_MUTATIONS } from './services/mediaMutations';
export { getPlayer } from './services/MediaPlayer';
export { removePrivateAsset, savePrivateAsset } from './services/privateAssets';
export {
  addSharedAsset,
  copyAssetToProject,
  releaseSharedAsset,
  renameSharedAsset,
} from './services/sharedAssets';
