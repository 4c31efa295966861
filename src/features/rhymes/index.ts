export { RhymeStrip } from './components/RhymeStrip';
export { SyllableCount } from './components/SyllableCount';
export { WritingToolsSheet } from './components/WritingToolsSheet';
export { useToolSetting } from './stores/toolSettings';
