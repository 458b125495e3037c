import type { ByteSource } from '@/core/byteSource';
import type { Photo } from '@/model/photo';
import type { Sketch } from '@/model/sketch';

import type { PlanContents } from '../plan/planContents';
import type { DocumentContext } from './documentContext';

export interface LabelledText {
  label: string;
  text: string;
}

export interface DocumentColumn {
  label: string;
  unit: string;
  /** Text is left-aligned and wraps. Numbers are right-aligned and stay on one line. */
  isText: boolean;
  /** The second coordinate of a pair, which stays in the same table part as the first. */
  isPaired?: boolean;
}

export interface TableBlock {
  type: 'table';
  title: string;
  columns: DocumentColumn[];
  rowCount: number;
  /** Called from the rendering job, so that a long table is formatted in slices. */
  formatRow(rowIndex: number): string[];
}

export interface StatusBlock extends LabelledText {
  type: 'status';
  status: 'pass' | 'fail' | 'warning';
}

export interface PlanBlock {
  type: 'plan';
  contents: PlanContents;
  context: DocumentContext;
}

export interface Picture {
  photo: Photo;
  /** Undefined for a sketch, and for a photo whose file is missing. */
  jpeg: ByteSource | undefined;
}

export type Block =
  | { type: 'heading'; text: string }
  | { type: 'paragraph'; title?: string; text: string }
  | { type: 'headline' | 'values'; values: LabelledText[] }
  /** Drawn side by side. */
  | { type: 'sketches'; sketches: Sketch[] }
  | { type: 'pictures'; pictures: Picture[] }
  | PlanBlock
  | StatusBlock
  | TableBlock;

/** The content of a printed document, before it is broken into pages. It starts on a new page. */
export interface ReportDocument {
  /** For example "Computation sheet: Traverse". */
  subject: string;
  title: string;
  /** The rows of the title block, each of one or two cells. */
  titleBlock: LabelledText[][];
  blocks: Block[];
}

/** A heading with its blocks, or nothing when there are none. */
export function createSection(heading: string, blocks: Block[]): Block[] {
  return blocks.length === 0 ? [] : [{ type: 'heading', text: heading }, ...blocks];
}

export function createTextColumn(label: string): DocumentColumn {
  return { label, unit: '', isText: true };
}
