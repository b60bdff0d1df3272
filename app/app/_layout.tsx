export { CrashScreen as ErrorBoundary } from '../src/features/session/components/CrashScreen';
export { RootLayout as default } from '../src/features/session/components/RootLayout';
