import { readOpenedCalculation } from '@/application/calculations/calculationDerivation';
import {
  planCalculation,
  planCalculationSave,
} from '@/application/calculations/planCalculationSave';
import { planLevelStorage } from '@/application/calculations/planLevelStorage';
import { planPointStorage } from '@/application/calculations/planPointStorage';
import {
  createDefaultStoreChoice,
  readStoreSource,
} from '@/application/calculations/planStoredPoints';
import { planDeletion } from '@/application/deletion/planDeletion';
import { planRestoration } from '@/application/deletion/planRestoration';
import { readStaleness } from '@/application/dependencies/readDependencies';
import { planPointEdit } from '@/application/points/planPointEdit';
import { planReview } from '@/application/review/planReview';
import { upgradeProject } from '@/application/upgrade/upgradeProject';
import { createDraft, createLinkedDataset, createLinkedPoint } from '@/calculators/core/draft';
import { findCalculator } from '@/calculators/registry';
import { createId } from '@/model/id';
import { createPoint, createSnapshot } from '@/model/point';
import { createProject } from '@/model/project';
import { METRIC_UNITS } from '@/quantities/units';

import { TestDatabase } from '../fakes/storage';
import { METRIC_ENTRY_FORMAT } from './runCalculator';

/** Works on one stored project through the commands that the screens call. Points are given by name. */
export class ProjectDriver {
  /** The project is on a local grid unless `projectValues` says otherwise. */
  static async create(projectValues = {}, database = new TestDatabase()) {
    const project = {
      ...createProject('Site', METRIC_UNITS, Date.now()),
      georeference: { system: { kind: 'local' } },
      ...projectValues,
    };
    const store = await database.openStore();
    await store.addProject(project);
    return new ProjectDriver(database, store, project.id);
  }

  static async restore(contents, database = new TestDatabase()) {
    const store = await database.openStore();
    await store.addProjectContents([contents]);
    await upgradeProject(store, contents.project.id);
    return new ProjectDriver(database, store, contents.project.id);
  }

  constructor(database, store, projectId) {
    Object.assign(this, { database, store, projectId });
  }

  async restartApp() {
    this.store = await this.database.openStore();
  }

  /** Resolves to the inverse changes. */
  writeChanges(changes) {
    return this.store.write(this.projectId, changes);
  }

  planReview(correction = null, choices = {}) {
    return planReview(this.store, this.projectId, correction, choices);
  }

  /** Saves `correction` with its consequences, or without them if `isPostponed`. Resolves to the review. */
  async saveCorrection(correction, { isPostponed = false, ...choices } = {}) {
    const review = await this.planReview(correction, choices);
    return {
      ...review,
      inverse: await this.writeChanges(isPostponed ? review.ownChanges : review.changes),
    };
  }

  updateAll(choices) {
    return this.saveCorrection(null, choices);
  }

  async getPoint(name) {
    return (await this.store.getPoints(this.projectId)).findByName(name);
  }

  /** `[e, n, z]` of each point by name, to the millimetre. */
  async listPositions() {
    const roundValue = (value) => (value === null ? null : Math.round(value * 1000) / 1000 + 0);
    const { all } = await this.store.getPoints(this.projectId);
    return Object.fromEntries(all.map(({ name, e, n, z }) => [name, [e, n, z].map(roundValue)]));
  }

  async addPoint(name, e, n, z = null, code = null) {
    const blankPoint = createPoint({
      projectId: this.projectId,
      name,
      code,
      e: null,
      n: null,
      source: 'typed',
      createdAt: Date.now(),
    });
    return this.saveCorrection(
      await planPointEdit(this.store, blankPoint, { position: { kind: 'grid', e, n, z } }),
    );
  }

  async editPoint(name, values, options) {
    const point = await this.getPoint(name);
    const { e, n, z, name: newName, code } = { ...point, ...values };
    return this.saveCorrection(
      await planPointEdit(this.store, point, {
        name: newName,
        code,
        position: { kind: 'grid', e, n, z },
      }),
      options,
    );
  }

  async linkPoint(name) {
    return createLinkedPoint(createSnapshot(await this.getPoint(name)), METRIC_ENTRY_FORMAT);
  }

  async linkPointSet(names) {
    const points = await Promise.all(names.map((name) => this.getPoint(name)));
    return { type: 'pointSet', points: points.map(createSnapshot) };
  }

  async linkDataset(calculationId) {
    const datasets = await this.store.listDatasets(this.projectId);
    return createLinkedDataset(datasets.find((dataset) => dataset.calculationId === calculationId));
  }

  /** `values` holds point sets and datasets. Resolves to the id of the computed calculation. */
  async addCalculation(type, texts, values = {}, title = type) {
    const definition = findCalculator(type);
    const draft = createDraft(definition.fields, METRIC_ENTRY_FORMAT, texts);
    Object.assign(draft.values, values);
    const [id, time] = [createId(), Date.now()];
    const { inputVersion } = definition;
    const calculation = {
      id,
      projectId: this.projectId,
      type,
      title,
      status: 'draft',
      inputVersion,
      draft,
      result: null,
      createdAt: time,
      updatedAt: time,
    };
    await this.saveResult({ calculation, definition });
    return id;
  }

  async saveResult(openedCalculation) {
    const outcome = await planCalculation(this.store, openedCalculation);
    if (!outcome.ok)
      throw new Error(`The calculation failed with ${JSON.stringify(outcome.errors)}`);
    await this.writeChanges(outcome.value);
  }

  /** Saves an edit without calculating, as autosave does. `editValues` receives a copy to change. */
  async editDraft(id, editValues) {
    const calculation = await this.store.getCalculation(id);
    const draft = JSON.parse(JSON.stringify(calculation.draft));
    editValues(draft.values);
    await this.writeChanges(
      await planCalculationSave(this.store, { ...calculation, draft, status: 'stale' }),
    );
  }

  async recalculate(id, editValues = () => {}) {
    await this.editDraft(id, editValues);
    await this.saveResult(await readOpenedCalculation(this.store, id));
  }

  async getReport(id) {
    return (await this.store.getCalculation(id)).result.report;
  }

  async getAnswer(id, key) {
    const { headline, values } = await this.getReport(id);
    return [...headline, ...values].find((value) => value.key === key).value;
  }

  async storePoints(id, choice = {}) {
    const defaultChoice = createDefaultStoreChoice(await readStoreSource(this.store, id));
    return this.saveCorrection(
      await planPointStorage(this.store, id, { ...defaultChoice, ...choice }),
    );
  }

  async writeLevels(id, omittedKeys) {
    return this.saveCorrection(await planLevelStorage(this.store, id, omittedKeys));
  }

  async deleteRecords(request) {
    return this.saveCorrection(await planDeletion(this.store, this.projectId, request));
  }

  async deletePoint(name) {
    return this.deleteRecords({ pointIds: [(await this.getPoint(name)).id] });
  }

  /** Restores the entry of Recently deleted that lists `name`. */
  async restoreRecords(name) {
    const deletions = await this.store.listDeletions(this.projectId);
    return this.saveCorrection(
      await planRestoration(this.store, deletions.find(({ names }) => names.includes(name)).id),
    );
  }

  /** The titles of the stale calculations and the names of the stale points, sorted. */
  async listStaleNames() {
    const { calculationIds, pointIds } = await readStaleness(this.store, this.projectId);
    const calculations = await this.store.listCalculations(this.projectId);
    const points = await this.store.getPoints(this.projectId);
    return [
      ...calculations.filter(({ id }) => calculationIds.has(id)).map(({ title }) => title),
      ...[...pointIds].map((id) => points.findById(id).name),
    ].sort();
  }
}
