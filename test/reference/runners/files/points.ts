import { readContents } from '../../../support/importFile';

const COORDINATE_ORDERS = { 'easting-northing': 'en', 'northing-easting': 'ne' };

function describePoint({ name, code, e, n, height, latitude, longitude }) {
  return { name, code, easting: e, northing: n, rawHeight: height, latitude, longitude };
}

export function runFile({ bytes, axisOrder, encoding }) {
  const { points, layout } = readContents(bytes, {
    coordinateOrder: COORDINATE_ORDERS[axisOrder],
    encoding: encoding ?? undefined,
  });
  if (layout.unlabelledPair?.order === null) {
    throw new Error('The reader needs an axis order, but the case has axisOrder null');
  }
  if (layout.choices.length > 0) {
    throw new Error(`The reader asks for the ${layout.choices[0].subject} column`);
  }
  return {
    pointCount: points.length,
    firstPoint: describePoint(points[0]),
    lastPoint: describePoint(points.at(-1)),
  };
}
