import type { FileLayer } from '../import/fileContents';
import { FOREGROUND_INDEX, formatColor, INDEXED_COLORS } from './colors';
import { decodeString } from './decodeText';
import { type DxfEntity, getName, getNumber, getText, GROUP } from './entities';

export interface EntityStyle {
  layer: string;
  color?: string;
}

const FROZEN_FLAG = 1;

function readColor(entity: DxfEntity): string | undefined {
  const rgb = getNumber(entity, GROUP.trueColor, NaN);
  if (!Number.isNaN(rgb)) return formatColor(rgb);
  return INDEXED_COLORS[Math.abs(getNumber(entity, GROUP.colorIndex))];
}

/** The layers of a drawing, whose names ignore case, with the amount of geometry on each. */
export class LayerTable {
  private readonly layersByKey = new Map<string, FileLayer>();
  /** By name as spelled, so that an entity's layer is found without decoding it. */
  private readonly layersBySpelling = new Map<string, FileLayer>();
  private readonly excludedKeys: Set<string>;

  /** CAD keeps the definition points of dimensions on Defpoints, and never plots that layer. */
  constructor(excludedLayers: readonly string[] = ['Defpoints']) {
    this.excludedKeys = new Set(excludedLayers.map((name) => name.toUpperCase()));
  }

  getLayer(spelling: string): FileLayer {
    const knownLayer = this.layersBySpelling.get(spelling);
    if (knownLayer) return knownLayer;
    const name = decodeString(spelling) || '0';
    const key = name.toUpperCase();
    const layer = this.layersByKey.get(key) ?? {
      name,
      color: null,
      isHidden: false,
      isIncluded: !this.excludedKeys.has(key),
      objectCount: 0,
      vertexCount: 0,
    };
    this.layersByKey.set(key, layer);
    this.layersBySpelling.set(spelling, layer).set(layer.name, layer);
    return layer;
  }

  /** Reads a LAYER record of the TABLES section. */
  defineLayer(record: DxfEntity): void {
    const layer = this.getLayer(getName(record));
    const color = readColor(record);
    layer.color = color && color !== INDEXED_COLORS[FOREGROUND_INDEX] ? color : null;
    layer.isHidden =
      getNumber(record, GROUP.colorIndex) < 0 || (getNumber(record, GROUP.flags) & FROZEN_FLAG) > 0;
  }

  /** An entity on layer 0 takes the layer and colour of `parent`. */
  readStyle(entity: DxfEntity, parent: EntityStyle): EntityStyle {
    const { name } = this.getLayer(getText(entity, GROUP.layer));
    const color = readColor(entity);
    return name === '0'
      ? { layer: parent.layer, color: color ?? parent.color }
      : { layer: name, color };
  }

  listUsedLayers(): FileLayer[] {
    return [...this.layersByKey.values()].filter(({ objectCount }) => objectCount > 0);
  }
}
