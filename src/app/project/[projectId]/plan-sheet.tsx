export { PlanSheetScreen as default } from '@/features/planSheet/PlanSheetScreen';
