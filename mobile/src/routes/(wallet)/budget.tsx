export { BudgetScreen as default } from '../../features/budget/budget-screen.tsx';
