import { computeSum } from '@/core/statistics';

import type { GroundModel } from './groundModel';
import type { ShotRange } from './measuredLevel';

/** The number of equations that the roughness of a whole cell counts for beside the local misfit. */
const PRIOR_EQUATION_COUNT = 8;
/** A variance from this many equations is doubled, for the tails of Student's distribution. */
const SMALL_SAMPLE_COUNT = 4;

/** The least-squares estimate of one constant error in the levels of a set of shots, which can grow. */
export class OffsetFit {
  /** The change in each residual for an error of one metre. */
  private readonly responses: Float64Array;
  private equationIndices: number[] = [];
  private numerator = 0;
  private denominator = 0;

  constructor(private readonly model: GroundModel) {
    this.responses = new Float64Array(model.shots.length);
  }

  clearShots(): this {
    for (const index of this.equationIndices) this.responses[index] = 0;
    this.equationIndices = [];
    this.numerator = this.denominator = 0;
    return this;
  }

  addShot(shotIndex: number): void {
    const { responses } = this;
    const { residuals, columns } = this.model;
    const { equationIndices, coefficients } = columns[shotIndex];
    let { numerator, denominator } = this;
    for (let rank = 0; rank < coefficients.length; rank++) {
      const index = equationIndices[rank];
      const coefficient = coefficients[rank];
      const response = responses[index];
      if (response === 0) this.equationIndices.push(index);
      numerator += coefficient * residuals[index];
      denominator += coefficient * (2 * response + coefficient);
      responses[index] = response + coefficient;
    }
    this.numerator = numerator;
    this.denominator = denominator;
  }

  setRange({ start, end }: ShotRange): this {
    this.clearShots();
    for (let index = start; index < end; index++) this.addShot(index);
    return this;
  }

  /** Metres by which the shots are too high; 0 when no equation ties them to other shots. */
  getOffset(): number {
    return this.denominator > 1e-3 ? this.numerator / this.denominator : 0;
  }

  /** The decrease in the sum of squared residuals that removing the offset gives. */
  getGain(): number {
    return this.numerator * this.getOffset();
  }

  /** The standard deviations of the offset and of one level. Both grow with the misfit that a constant leaves. */
  computePrecision(): { sigma: number; roughness: number } {
    const { residuals, predictions, sigmas, noiseRatios } = this.model;
    const offset = this.getOffset();
    if (offset === 0) return { sigma: Infinity, roughness: Infinity };
    const getWeight = (index: number): number => this.responses[index] ** 2 / this.denominator;
    const getSquare = (index: number): number =>
      (residuals[index] - offset * this.responses[index]) ** 2;
    const indices = [...new Set(this.equationIndices)].filter((index) => getWeight(index) > 1e-9);
    const nearbyIndices = [
      ...new Set(indices.flatMap((index) => [index, ...(predictions[index]?.shotIndices ?? [])])),
    ].filter((index) => predictions[index]);
    const varianceFactor = Math.max(
      (computeSum(nearbyIndices, getSquare) + PRIOR_EQUATION_COUNT) /
        (nearbyIndices.length - 1 + PRIOR_EQUATION_COUNT),
      computeSum(indices, (index) => getWeight(index) * getSquare(index)),
      computeSum(indices, (index) => getWeight(index) * noiseRatios[index] ** 2),
    );
    return {
      sigma: Math.sqrt(
        (varianceFactor * (1 + SMALL_SAMPLE_COUNT / nearbyIndices.length)) / this.denominator,
      ),
      roughness:
        Math.sqrt(varianceFactor) *
        computeSum(indices, (index) => getWeight(index) * sigmas[index]),
    };
  }

  /** Corrects the residuals of the model for the offset, and returns it. */
  removeOffset(): number {
    const offset = this.getOffset();
    for (const index of new Set(this.equationIndices))
      this.model.residuals[index] -= offset * this.responses[index];
    this.clearShots();
    return offset;
  }
}
