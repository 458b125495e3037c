import { type HalfTemplate, type RoadDesign } from '@/model/datasets/road';

/** `road` with every length multiplied by `factor`. Slopes do not change. */
export function scaleRoad(road: RoadDesign, factor: number): RoadDesign {
  const scaleStation = <Station extends { startDistance: number }>(station: Station): Station => ({
    ...station,
    startDistance: station.startDistance * factor,
  });
  const scaleHalf = ({ strings, batter }: HalfTemplate): HalfTemplate => ({
    batter,
    strings: strings.map((item) => ({
      ...item,
      width: item.width * factor,
      rise: item.rise * factor,
    })),
  });
  return {
    ...road,
    templates: road.templates.map(({ name, lift, left, right, layers }) => ({
      name,
      lift: lift * factor,
      left: scaleHalf(left),
      right: scaleHalf(right),
      layers: layers.map(({ id, depth }) => ({ id, depth: depth * factor })),
    })),
    templateStations: road.templateStations.map(scaleStation),
    superelevation: road.superelevation.map(scaleStation),
    widening: road.widening.map((station) => ({
      ...scaleStation(station),
      left: station.left * factor,
      right: station.right * factor,
    })),
    groundSections: road.groundSections.map(({ distance, ground }) => ({
      distance: distance * factor,
      ground: ground.map(({ offset, level }) => ({
        offset: offset * factor,
        level: level * factor,
      })),
    })),
  };
}
