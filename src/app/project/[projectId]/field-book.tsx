export { FieldBookScreen as default } from '@/features/totalStation/FieldBookScreen';
