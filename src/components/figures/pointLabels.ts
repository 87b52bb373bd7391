import { windowed } from 'es-toolkit/array/windowed';
import { range } from 'es-toolkit/math/range';

import {
  type Box,
  createCenteredBox,
  createOuterBox,
  getDistance,
  getDistanceToBox,
  getOverlapArea,
  getPolarPoint,
  getTotalOverlapArea,
  type Point,
  type Polyline,
} from './geometry';
import { estimateTextSize } from './textLayout';

/** Clockwise from the upper right. The first of several candidates with equal cost is used. */
const CANDIDATE_ANGLES = range(2, 18).map((index) => (index * Math.PI) / 8);
const MAX_ADJACENT_DISTANCE = 9;
const CANDIDATE_DISTANCES = [5, MAX_ADJACENT_DISTANCE, 14, 20, 36];
const MARKER_SIZE = { width: 7, height: 7 };
const LINE_SAMPLE_SIZE = { width: 3, height: 3 };
const LABEL_MARGIN = 2;
/** The cost per unit area of covering text or a marker. */
const COLLISION_WEIGHT = 500;
/** The cost per unit area of covering a line. */
const LINE_WEIGHT = 3;
const DISTANCE_WEIGHT = 4;
/** A label is ambiguous if another point is within this multiple of the distance to its own. */
const AMBIGUITY_RATIO = 2;
const AMBIGUITY_COST = 60;

type LabeledPoint = Point & Readonly<{ text: string | undefined }>;

export type PointLabel = Readonly<{
  text: string;
  box: Box;
  /** The line from the point to a label that is not adjacent to it. */
  leader?: Polyline;
}>;

type Candidate = Readonly<{ label: PointLabel; distance: number }>;

/** Approximates a polyline by a chain of small boxes. */
function samplePolyline(polyline: Polyline): Box[] {
  return windowed(polyline, 2).flatMap(([start, end]) => {
    if (!start || !end) return [];
    const sampleCount = Math.ceil(getDistance(start, end) / LINE_SAMPLE_SIZE.width);
    return range(sampleCount).map((index) => {
      const x = start.x + ((end.x - start.x) * index) / sampleCount;
      const y = start.y + ((end.y - start.y) * index) / sampleCount;
      return createCenteredBox({ x, y }, LINE_SAMPLE_SIZE);
    });
  });
}

function getCandidates(point: Point, text: string): Candidate[] {
  const { width, height } = estimateTextSize(text);
  const size = { width: width + 2 * LABEL_MARGIN, height: height + 2 * LABEL_MARGIN };
  return CANDIDATE_DISTANCES.flatMap((distance) =>
    CANDIDATE_ANGLES.map((angle) => {
      const box = createOuterBox(point, distance, angle, size);
      const leader =
        distance > MAX_ADJACENT_DISTANCE
          ? [point, getPolarPoint(point, distance - LABEL_MARGIN, angle)]
          : undefined;
      return { label: { text, box, leader }, distance };
    }),
  );
}

/** Greedily positions each label in `bounds`, avoiding markers, earlier labels and `polylines`. */
export function layOutPointLabels(
  points: readonly LabeledPoint[],
  polylines: readonly Polyline[],
  bounds: Box,
): PointLabel[] {
  const lineBoxes = polylines.flatMap(samplePolyline);
  const occupiedBoxes = points.map((point) => createCenteredBox(point, MARKER_SIZE));
  const labels: PointLabel[] = [];

  function getCost(point: Point, { label: { box }, distance }: Candidate): number {
    const outsideArea = box.width * box.height - getOverlapArea(box, bounds);
    const collisionArea = outsideArea + getTotalOverlapArea(box, occupiedBoxes);
    const clearance = AMBIGUITY_RATIO * getDistanceToBox(point, box);
    const isAmbiguous =
      points.filter((other) => getDistanceToBox(other, box) <= clearance).length > 1;
    return Math.round(
      (isAmbiguous ? AMBIGUITY_COST : 0) +
        COLLISION_WEIGHT * collisionArea +
        LINE_WEIGHT * getTotalOverlapArea(box, lineBoxes) +
        DISTANCE_WEIGHT * distance,
    );
  }

  for (const { text, ...point } of points) {
    if (text === undefined) continue;
    const { label } = getCandidates(point, text)
      .map((candidate) => ({ ...candidate, cost: getCost(point, candidate) }))
      .reduce((best, candidate) => (candidate.cost < best.cost ? candidate : best));
    labels.push(label);
    occupiedBoxes.push(label.box, ...samplePolyline(label.leader ?? []));
  }
  return labels;
}
