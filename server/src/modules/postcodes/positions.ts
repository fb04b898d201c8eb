import { distanceKm, type Position, type Precision } from '@partiu/contract';

export interface Located extends Position {
  precision: Precision;
}

export const located = ({ lat, lng }: Position, precision: Precision): Located => ({
  lat,
  lng,
  precision,
});

/** The point nearest to all the others. Unlike an average, it is a real place and ignores strays. */
export function middleOf<T extends Position>(points: T[]): T | undefined {
  const spread = points.map((from) => points.reduce((sum, to) => sum + distanceKm(from, to), 0));
  return points[spread.indexOf(Math.min(...spread))];
}

/** Groups points that are linked by steps of at most `stepKm`, largest group first. */
export function clustersOf<T extends Position>(points: T[], stepKm: number): T[][] {
  let clusters: T[][] = [];
  for (const point of points) {
    const near = clusters.filter((cluster) =>
      cluster.some((other) => distanceKm(point, other) <= stepKm),
    );
    clusters = [...clusters.filter((cluster) => !near.includes(cluster)), [...near.flat(), point]];
  }
  return clusters.sort((a, b) => b.length - a.length);
}
