export { ReadingScreen } from './components/ReadingScreen';
export { ShareLyricsRow } from './components/ShareLyricsRow';
export { usePdfSharing } from './hooks/usePdfSharing';
export { renderWriterCreditHtml } from './services/lyricSheet';
