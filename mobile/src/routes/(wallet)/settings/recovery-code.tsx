export { RecoveryCodeScreen as default } from '../../../features/support/recovery-code-screen.tsx';
