export { CutLinesSheet } from './components/CutLinesSheet';
export { LineHistorySheet } from './components/LineHistorySheet';
