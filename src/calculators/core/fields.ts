import { type Label, type Message } from '@/core/message';
import type { Quantity } from '@/core/quantity';
import type { DatasetContents, DatasetKind } from '@/model/dataset';
import type { RoadDesign } from '@/model/datasets/road';
import type { SpatialPoint } from '@/model/geometry';
import type { EntryKind, SignRule } from '@/quantities/parseEntry';
import type { EntryFormat } from '@/quantities/units';

interface FieldBase {
  label: Label;
  /** One short line under the field. */
  hint?: Label;
  /**
   * Shows the field only while every named choice or toggle is visible and has one of the listed
   * values. A column can name another column of its row, or a top-level field. A hidden field is
   * not validated and parses to null.
   */
  visibleWhen?: Readonly<Record<string, readonly (string | boolean)[]>>;
  /** Consecutive top-level fields with the same `section` are collapsed under that title. */
  section?: Label;
  /** Narrows a text or number column whose values have few characters, such as staff readings. */
  isNarrow?: true;
}

export interface NumberField extends FieldBase {
  kind: EntryKind;
  /** Blank parses to null. */
  isOptional?: true;
  sign?: SignRule;
  /** For a table column: adds a button that enters 0 in its blank cells. */
  canFillZeros?: true;
  /** Marks an east component that precedes its north one. A northing-first project swaps the two. */
  isEastComponent?: true;
  /** Initial text. A length is in the draft's unit. */
  defaultText?: string;
}

/** Parses to trimmed text, which may be empty. */
export interface TextField extends FieldBase {
  kind: 'text';
  defaultText?: string;
  /** Starts the names of outputs numbered from 1. A new draft gets a prefix that no point uses. */
  isNamePrefix?: boolean;
  /** It is typed in every row, so the keypad's arrows do not skip it. */
  isKeypadStop?: boolean;
  /** Makes the field a choice among the parts of the road that the draft's `alignment` links. */
  listRoadOptions?: (road: RoadDesign) => ChoiceField['options'];
  /** Makes the field a choice among the layers with `content` in the linework that `datasetKey` links. */
  layerSource?: { datasetKey: string; content: 'lines' | 'texts' };
  /** Adds a button that takes the text from a tap on the building of the draft. */
  isBuildingMark?: true;
}

/** The first option is the default. */
export interface ChoiceField extends FieldBase {
  kind: 'choice';
  options: readonly { value: string; label: Label }[];
}

export interface ToggleField extends FieldBase {
  kind: 'toggle';
  defaultValue?: boolean;
}

/** A name with typed coordinates, or a link to a project point. */
export interface PointField extends FieldBase {
  kind: 'point';
  /** Blank coordinates parse to null; one coordinate without the other is an error. */
  isOptional?: true;
  /** Adds an elevation cell. Without it, `z` is set only for a linked point. */
  elevation?: 'optional' | 'required';
  /** The result depends on the elevation of a linked point, although the field has no cell for it. */
  usesElevation?: true;
  /** The result depends on the code of a linked point. */
  usesCode?: true;
}

/** Any number of project points, chosen from the point list. */
export interface PointSetField extends FieldBase {
  kind: 'pointSet';
  minCount: number;
  /** The result depends on the codes of the points. */
  usesCode?: true;
}

/** An imported or computed alignment, surface or linework of the project. */
export interface DatasetField extends FieldBase {
  kind: 'dataset';
  datasetKind: DatasetKind;
  isOptional?: true;
}

export type ColumnField = NumberField | TextField | ChoiceField | ToggleField | PointField;

export function isNumberField(field: ColumnField): field is NumberField {
  const { kind } = field;
  return kind !== 'text' && kind !== 'choice' && kind !== 'toggle' && kind !== 'point';
}

/** A range of a segment's text: words that gave a value, or a figure that nothing accounts for. */
export interface ProseHighlight {
  start: number;
  end: number;
  isUsed: boolean;
}

/** A run of pasted prose, and what was read from it. */
export interface ProseSegment {
  text: string;
  /** In order of `start`. They can overlap. */
  highlights: ProseHighlight[];
  /**
   * `assumed` is a row with a value that the text does not state, and `unread` a row for the user to
   * fill in. `context` holds no row, and `omitted` holds rows that belong to something else.
   */
  status: 'read' | 'assumed' | 'unread' | 'context' | 'omitted';
  /** Set for a row. */
  cells?: Record<string, string>;
  note?: Message;
}

/** Blank rows are skipped; error paths are mapped back to the rows on screen. */
export interface TableField extends FieldBase {
  kind: 'table';
  /** Singular noun for one row, capitalized: "Leg". */
  rowLabel: Label;
  /** The noun for `count` rows inside a sentence, without the number: "leg" or "legs". */
  getRowNoun: (count: number) => Label;
  columns: Readonly<Record<string, ColumnField>>;
  minRows: number;
  maxRows: number;
  /** Offers to fill the table from pasted prose. The segments cover the whole text, in order. */
  proseReader?: {
    label: Label;
    /** The name of each number column inside a sentence. */
    columnNames: Readonly<Record<string, Label>>;
    readProse: (text: string, format: EntryFormat) => ProseSegment[];
  };
}

export type Field = ColumnField | PointSetField | DatasetField | TableField;
export type Fields = Readonly<Record<string, Field>>;

export interface InputPoint extends SpatialPoint {
  /** Empty for an unnamed typed point. */
  name: string;
  code: string | null;
  /** Set for a linked project point. */
  pointId: string | null;
  /** Standard deviation of each horizontal coordinate in metres; set for an observed point. */
  sigma: number | null;
  /** `z` is a design level and not a measurement. */
  isDesign?: true;
}

export interface InputDataset<Kind extends DatasetKind> {
  name: string;
  content: DatasetContents[Kind];
}

type ValueOf<Definition extends Field> = Definition extends NumberField
  ? number
  : Definition extends TextField
    ? string
    : Definition extends ChoiceField
      ? Definition['options'][number]['value']
      : Definition extends ToggleField
        ? boolean
        : Definition extends PointField
          ? InputPoint
          : Definition extends PointSetField
            ? InputPoint[]
            : Definition extends DatasetField
              ? InputDataset<Definition['datasetKind']>
              : Definition extends TableField
                ? (InputOf<Definition['columns']> & { rowId: string; isAssumed?: true })[]
                : never;

/** The parsed input of a field schema, in metres, square metres and degrees. */
export type InputOf<Schema extends Fields> = {
  -readonly [Key in keyof Schema]: Schema[Key] extends
    { isOptional: true } | { visibleWhen: object }
    ? ValueOf<Schema[Key]> | null
    : ValueOf<Schema[Key]>;
};

/** An input in which every blank or invalid value is null. */
export type PartialInputOf<Schema extends Fields> = {
  -readonly [Key in keyof Schema]: Schema[Key] extends TableField
    ? (PartialInputOf<Schema[Key]['columns']> & { rowId: string })[]
    : ValueOf<Schema[Key]> | null;
};

/** Values shown in table rows while they are typed, by `rowId`. */
export type RowPreviews = ReadonlyMap<string, { label: Label; quantity: Quantity }>;
