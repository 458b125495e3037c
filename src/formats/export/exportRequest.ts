import type { Job } from '@/core/job';
import type { Outcome } from '@/core/outcome';
import type { DrawingRules } from '@/domain/fieldCodes/CodedDrawingBuilder';
import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import type { Alignment } from '@/model/datasets/alignment';
import type { Linework } from '@/model/datasets/linework';
import type { Surface } from '@/model/datasets/surface';
import type { SetupRecords } from '@/model/fieldBook';
import type { Figure } from '@/model/figure';
import { type Geometry, type Polyline } from '@/model/geometry';
import type { PointStyle } from '@/model/layer';
import { type PointAttribute, type SurveyPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';
import type { Project } from '@/model/project';
import type { DxfOptions } from '@/model/projectView';

import type { Prj } from './shapefile/writePrj';

export interface ExportPoint extends SurveyPoint {
  /** Those of the calculations that the point follows. */
  warnings?: string[];
}

export interface ExportLine extends Polyline {
  name: string;
  layer: string;
  attributes?: PointAttribute[];
}

/** The geometry of one calculation or imported dataset, in project coordinates. */
export interface ExportFigure {
  name: string;
  /** Warnings and failed checks. Every format that holds the figure also holds these. */
  warnings: string[];
  lines: readonly ExportLine[];
  /** The text, blocks and layer colours of an imported drawing. */
  drawing?: Omit<Linework, 'lines'>;
  /** The layers, circles and notes of coded points. */
  codedFeatures?: Pick<Figure, 'layers'> & Pick<Geometry, 'circles' | 'texts'>;
  /** Whether the contours of `surface` omit the unsurveyed ground at its edge. */
  trimsContours: boolean;
  /** Marked positions that are not among the exported points. */
  stations: readonly ExportPoint[];
  alignment: Alignment | null;
  surface: Surface | null;
}

export interface ExportContents {
  points: readonly ExportPoint[];
  figures: readonly ExportFigure[];
}

export interface ExportRequest extends ExportContents {
  project: Pick<Project, 'name' | 'units' | 'georeference'>;
  grid: ProjectGrid;
  dxfOptions: DxfOptions;
  getPointStyle(point: SurveyPoint): PointStyle;
  /** PNEZD and PENZD give each point an integer name, as Civil 3D requires. */
  shouldNumberPoints?: boolean;
  /** With it, the codes of PNEZD and PENZD draw the project's lines. `points` are all of its points. */
  coding?: { rules: DrawingRules; points: PointList };
  /** Required for observations. `points` give the current names. */
  fieldBook?: { book: readonly SetupRecords[]; points: PointList };
  /** Required for shapefiles. `loadPrj` is asynchronous, so a job cannot call it. */
  prj?: Prj;
  /** Milliseconds since the Unix epoch. */
  time: number;
}

/**
 * Gives the file's content. The warnings say what the format could not hold, and are shown before the
 * file is shared. It fails when the file would be empty.
 */
export type ExportJob<Content = string> = Job<Outcome<Content>>;

/** What a file of latitudes and longitudes is written from. */
export type MapRequest = Pick<ExportRequest, 'points' | 'figures' | 'project' | 'grid'>;
