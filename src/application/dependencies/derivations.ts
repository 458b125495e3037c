import { calculationDerivation } from '../calculations/calculationDerivation';
import { setupDerivation } from '../fieldBook/setupDerivation';
import { tapingDerivation } from '../fieldBook/tapings';
import { traverseDerivation } from '../fieldBook/traverseDerivation';
import { lineSnapDerivation } from '../geometry/lineSnaps';
import { calibrationDerivation } from '../georeference/calibrationDerivation';
import { networkDerivation } from '../network/networkDerivation';
import { asStakedDerivation } from '../stakeout/asStakedDerivation';
import type { Derivation } from './derivation';

export const DERIVATIONS: readonly Derivation[] = [
  calculationDerivation,
  calibrationDerivation,
  asStakedDerivation,
  setupDerivation,
  tapingDerivation,
  traverseDerivation,
  networkDerivation,
  lineSnapDerivation,
];
