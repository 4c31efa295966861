export { ErrorBoundaryScreen as ErrorBoundary } from '@/components/navigation';
export { RootLayout as default } from '@/features/shell';
