import { calculationDerivation } from '../calculations/calculationDerivation';
import type { Derivation } from './derivation';

export const DERIVATIONS: readonly Derivation[] = [calculationDerivation];
