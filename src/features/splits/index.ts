export { AgreementsScreen } from './components/AgreementsScreen';
export { CreditDetailsScreen } from './components/CreditDetailsScreen';
export { ExportSplitSheetRow } from './components/ExportSplitSheetRow';
export { SplitsCard } from './components/SplitsCard';
export { SplitsScreen } from './components/SplitsScreen';
export { creditSettingsCollection } from './services/creditDetails';
