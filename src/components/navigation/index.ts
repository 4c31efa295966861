export { ErrorBoundaryScreen } from './ErrorBoundaryScreen';
export { FloatingTabBar, type TabBarItem } from './FloatingTabBar';
export { NotFoundScreen } from './NotFoundScreen';
export { UnsavedChangesGuard } from './UnsavedChangesGuard';
export { useTabBarInset } from './tabBarInsets';
