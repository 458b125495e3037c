import { readTraverseResult, runTraverseCase } from '../../support/traverses/referenceCases';

export function runCase(referenceCase) {
  return readTraverseResult(runTraverseCase(referenceCase));
}
