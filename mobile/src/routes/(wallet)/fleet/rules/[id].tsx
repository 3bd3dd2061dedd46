export { RulesScreen as default } from '../../../../features/fleet/rules/rules-screen.tsx';
