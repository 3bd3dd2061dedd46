export { InviteScreen as default } from '../../../features/fleet/drivers/invite-screen.tsx';
