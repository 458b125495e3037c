export { CalculatorScreen as default } from '@/features/calculations/CalculatorScreen';
