export { CrashScreen as ErrorBoundary } from '../features/shell/crash-screen.tsx';
export { RootNavigator as default } from '../features/shell/root-navigator.tsx';
