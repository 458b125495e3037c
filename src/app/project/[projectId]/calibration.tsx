export { CalibrationScreen as default } from '@/features/georeference/calibration/CalibrationScreen';
