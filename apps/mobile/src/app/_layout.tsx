export { CrashScreen as ErrorBoundary } from '@/features/shell/crashes';
export { RootLayout as default } from '@/features/shell/RootLayout';
