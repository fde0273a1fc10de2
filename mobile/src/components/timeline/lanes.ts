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

export function collide(a: Extent, b: Extent): boolean {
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

function shareCluster<Piece extends Extent>(
  cluster: readonly Piece[],
  weightOf: (piece: Piece) => number,
): (Piece & Share)[] {
  const lanes = lanesOf(cluster);
  const weights = lanes.map((lane) => Math.max(...lane.map(weightOf)));
  const weightBefore = (index: number): number =>
    weights.slice(0, index).reduce((sum, weight) => sum + weight, 0);
  const edgeOf = (index: number): number => weightBefore(index) / weightBefore(lanes.length);
  return lanes.flatMap((lane, first) =>
    lane.map((piece) => {
      const blocked = lanes.findIndex((other, index) => index > first && isTakenBy(other, piece));
      const left = edgeOf(first);
      return { ...piece, left, width: (blocked === -1 ? 1 : edgeOf(blocked)) - left };
    }),
  );
}

/**
 * Puts overlapping pieces side by side, each as wide as its neighbours allow. A lane's share follows
 * its heaviest piece. The result runs from the top down.
 */
export function shareWidth<Piece extends Extent>(
  pieces: readonly Piece[],
  weightOf: (piece: Piece) => number = () => 1,
): (Piece & Share)[] {
  return fromTheTop(clustersOf(pieces).flatMap((cluster) => shareCluster(cluster, weightOf)));
}
