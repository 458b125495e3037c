import * as buildings from './buildings';
import * as calculations from './calculations';
import * as codes from './codes';
import * as fieldBook from './fieldBook';
import * as fieldWork from './fieldWork';
import * as jobCheck from './jobCheck';
import * as map from './map';
import * as network from './network';
import * as photos from './photos';
import * as records from './records';
import * as roads from './roads';

/**
 * An operation plans one user action and returns null when the project does not allow it. Its plan has:
 * - `changes`: the command's result, or null for Update all;
 * - `targetIds`: the existing points that the user asked to change;
 * - `previewedPoints`: the values that its own sheet lists;
 * - `isUnreviewed`: the screen writes it without a review.
 */
export const OPERATIONS = {
  ...buildings,
  ...calculations,
  ...codes,
  ...fieldBook,
  ...fieldWork,
  ...map,
  ...network,
  ...jobCheck,
  ...photos,
  ...records,
  ...roads,
};

/** The default weight is 1. */
export const OPERATION_WEIGHTS = {
  addCalculation: 6,
  storePoints: 7,
  editCalculation: 5,
  movePoint: 4,
  writeLevels: 3,
  renameLevelledRow: 3,
  excludeOrRemoveNetwork: 2,
  editCodeLibrary: 2,
  editCodedLine: 2,
  addSetup: 2,
  importDrawing: 3,
  storeSnap: 2,
  importRawFile: 2,
  deleteRecord: 3,
  restoreDeletion: 2,
  updateAll: 2,
};
