export { ExceptionScreen as default } from '../../../../features/fleet/exceptions/exception-screen.tsx';
