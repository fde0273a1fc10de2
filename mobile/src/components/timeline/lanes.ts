/** A stretch of a timeline, in points from its top. */
export interface Extent {
  top: number;
  height: number;
}

/** A share of a column's width, from 0 to 1. */
export interface Share {
  left: number;
  width: number;
}

// Sums of fractional points differ in their last digits, and touching is not overlapping.
const SLACK = 0.01;

function collide(a: Extent, b: Extent): boolean {
  return a.top + SLACK < b.top + b.height && b.top + SLACK < a.top + a.height;
}

function isTakenBy(lane: readonly Extent[], piece: Extent): boolean {
  return lane.some((other) => collide(other, piece));
}

function fromTheTop<Piece extends Extent>(pieces: readonly Piece[]): Piece[] {
  return [...pieces].sort((a, b) => a.top - b.top || b.height - a.height);
}

/** The fewest lanes in which no two pieces overlap. */
export function lanesOf<Piece extends Extent>(pieces: readonly Piece[]): Piece[][] {
  const lanes: Piece[][] = [];
  for (const piece of fromTheTop(pieces)) {
    const free = lanes.find((lane) => !isTakenBy(lane, piece));
    if (free) free.push(piece);
    else lanes.push([piece]);
  }
  return lanes;
}

/** Runs of pieces that overlap one another, directly or through a third. */
function clustersOf<Piece extends Extent>(pieces: readonly Piece[]): Piece[][] {
  const clusters: Piece[][] = [];
  let bottom = -Infinity;
  for (const piece of fromTheTop(pieces)) {
    if (piece.top + SLACK >= bottom) clusters.push([]);
    clusters[clusters.length - 1]?.push(piece);
    bottom = Math.max(bottom, piece.top + piece.height);
  }
  return clusters;
}

function shareCluster<Piece extends Extent>(cluster: readonly Piece[]): (Piece & Share)[] {
  const lanes = lanesOf(cluster);
  return lanes.flatMap((lane, first) =>
    lane.map((piece) => {
      const blocked = lanes.findIndex((other, index) => index > first && isTakenBy(other, piece));
      const end = blocked === -1 ? lanes.length : blocked;
      return { ...piece, left: first / lanes.length, width: (end - first) / lanes.length };
    }),
  );
}

/** Puts overlapping pieces side by side, each as wide as its neighbours allow. The result runs from the top down. */
export function shareWidth<Piece extends Extent>(pieces: readonly Piece[]): (Piece & Share)[] {
  return fromTheTop(clustersOf(pieces).flatMap(shareCluster));
}
