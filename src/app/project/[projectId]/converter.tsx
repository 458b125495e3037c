export { ConverterScreen as default } from '@/features/georeference/converter/ConverterScreen';
