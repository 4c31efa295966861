export { DeletedLinesSheet } from './components/DeletedLinesSheet';
export { LineHistorySheet } from './components/LineHistorySheet';
