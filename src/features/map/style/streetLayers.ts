import type {
  ExpressionSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import { REGULAR_FONT, SEMIBOLD_FONT } from './fontNames';
import type { MapPalette } from './palette';

/** Widths in pixels at zoom 8, 14 and 20. Later entries are drawn over earlier ones. */
const ROADS = [
  { id: 'service', classes: ['service'], minzoom: 14, widths: [0, 1, 40], isMajor: false },
  { id: 'minor', classes: ['minor', 'busway'], minzoom: 12, widths: [0, 2.5, 80], isMajor: false },
  {
    id: 'secondary',
    classes: ['secondary', 'tertiary'],
    minzoom: 9,
    widths: [0.5, 4.5, 110],
    isMajor: false,
  },
  {
    id: 'primary',
    classes: ['motorway', 'trunk', 'primary'],
    minzoom: 5,
    widths: [1, 6, 140],
    isMajor: true,
  },
];

/** The bundled font covers Latin, Greek and Cyrillic, so the Latin name is preferred. */
const NAME: ExpressionSpecification = ['coalesce', ['get', 'name:latin'], ['get', 'name']];

function matchClasses(classes: string[]): ExpressionSpecification {
  return ['match', ['get', 'class'], classes, true, false];
}

function interpolateWidth(widths: number[], extraWidth = 0): ExpressionSpecification {
  const [low, middle, high] = widths.map((width) => width + extraWidth);
  return ['interpolate', ['exponential', 1.7], ['zoom'], 8, low, 14, middle, 20, high];
}

/** The street map for a vector `source` in the OpenMapTiles schema. It needs no sprite. */
export function buildStreetLayers(source: string, palette: MapPalette): LayerSpecification[] {
  const selectLayer = (
    sourceLayer: string,
    id = sourceLayer,
  ): { id: string; source: string; 'source-layer': string } => ({
    id: `${source}-${id}`,
    source,
    'source-layer': sourceLayer,
  });

  const createLabel = (
    layout: SymbolLayerSpecification['layout'],
    color = palette.label,
  ): Pick<SymbolLayerSpecification, 'type' | 'layout' | 'paint'> => ({
    type: 'symbol',
    layout: { 'text-field': NAME, 'text-font': [REGULAR_FONT], 'text-size': 12, ...layout },
    paint: { 'text-color': color, 'text-halo-color': palette.land, 'text-halo-width': 1.5 },
  });

  const buildRoads = (isEdge: boolean): LayerSpecification[] =>
    ROADS.map(({ id, classes, minzoom, widths, isMajor }) => ({
      ...selectLayer('transportation', isEdge ? `${id}-edge` : id),
      type: 'line',
      minzoom,
      filter: matchClasses(classes),
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': isEdge ? palette.roadEdge : isMajor ? palette.majorRoad : palette.road,
        'line-width': interpolateWidth(widths, isEdge ? 1.6 : 0),
        'line-opacity': ['match', ['get', 'brunnel'], 'tunnel', 0.35, 1],
      },
    }));

  return [
    {
      ...selectLayer('landuse'),
      type: 'fill',
      filter: matchClasses([
        'residential',
        'commercial',
        'industrial',
        'retail',
        'railway',
        'quarry',
      ]),
      paint: { 'fill-color': palette.builtUp },
    },
    {
      ...selectLayer('landcover'),
      type: 'fill',
      filter: matchClasses(['wood', 'grass', 'wetland']),
      paint: { 'fill-color': palette.vegetation },
    },
    { ...selectLayer('water'), type: 'fill', paint: { 'fill-color': palette.water } },
    {
      ...selectLayer('waterway'),
      type: 'line',
      paint: { 'line-color': palette.water, 'line-width': interpolateWidth([0.8, 2, 24]) },
    },
    {
      ...selectLayer('aeroway'),
      type: 'line',
      filter: matchClasses(['runway', 'taxiway']),
      paint: { 'line-color': palette.buildingEdge, 'line-width': interpolateWidth([0.5, 4, 120]) },
    },
    {
      ...selectLayer('building'),
      type: 'fill',
      minzoom: 13,
      paint: { 'fill-color': palette.building, 'fill-outline-color': palette.buildingEdge },
    },
    {
      ...selectLayer('transportation', 'path'),
      type: 'line',
      minzoom: 13,
      filter: matchClasses(['path', 'track']),
      paint: {
        'line-color': palette.path,
        'line-width': ['match', ['get', 'class'], 'track', 1.8, 1],
        'line-dasharray': [3, 2],
      },
    },
    ...buildRoads(true),
    ...buildRoads(false),
    {
      ...selectLayer('transportation', 'rail'),
      type: 'line',
      minzoom: 10,
      filter: ['all', matchClasses(['rail', 'transit']), ['!=', ['get', 'brunnel'], 'tunnel']],
      paint: { 'line-color': palette.path, 'line-width': interpolateWidth([0.5, 1.2, 6]) },
    },
    {
      ...selectLayer('boundary'),
      type: 'line',
      filter: [
        'all',
        ['match', ['get', 'admin_level'], [2, 4], true, false],
        ['!=', ['get', 'maritime'], 1],
      ],
      paint: { 'line-color': palette.boundary, 'line-width': 1.2, 'line-dasharray': [5, 2, 1, 2] },
    },
    {
      ...selectLayer('housenumber'),
      ...createLabel({ 'text-field': ['get', 'housenumber'], 'text-size': 11 }),
      minzoom: 18,
    },
    { ...selectLayer('water_name'), ...createLabel({}, palette.waterLabel) },
    {
      ...selectLayer('waterway', 'waterway-name'),
      ...createLabel({ 'symbol-placement': 'line' }, palette.waterLabel),
      minzoom: 13,
    },
    {
      ...selectLayer('transportation_name'),
      ...createLabel({
        'symbol-placement': 'line',
        'text-field': ['coalesce', NAME, ['get', 'ref']],
      }),
      minzoom: 13,
    },
    {
      ...selectLayer('place', 'locality'),
      ...createLabel({ 'text-size': 13, 'text-max-width': 8 }),
      minzoom: 10,
      maxzoom: 17,
      filter: matchClasses(['village', 'hamlet', 'suburb', 'neighbourhood', 'island']),
    },
    {
      ...selectLayer('place', 'town'),
      ...createLabel({
        'text-font': [SEMIBOLD_FONT],
        'text-size': ['match', ['get', 'class'], 'city', 15, 13],
      }),
      minzoom: 4,
      maxzoom: 15,
      filter: matchClasses(['city', 'town']),
    },
    {
      ...selectLayer('place', 'country'),
      ...createLabel({ 'text-transform': 'uppercase', 'text-letter-spacing': 0.1 }),
      maxzoom: 7,
      filter: matchClasses(['country']),
    },
  ];
}
