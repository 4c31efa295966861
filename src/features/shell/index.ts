export { AppLayout } from './components/AppLayout';
export { RootLayout } from './components/RootLayout';
export { TabsLayout } from './components/TabsLayout';
