import { range, sumBy, windowed } from 'es-toolkit';

import {
  type Box,
  createCenteredBox,
  createOuterBox,
  getOverlapArea,
  getPolarPoint,
  type Point,
} from './geometry';
import { estimateTextSize } from './textLayout';

/** Clockwise from the upper right, which is the preferred direction. */
const CANDIDATE_ANGLES = range(1, 9).map((index) => (index * Math.PI) / 4);
const ADJACENT_DISTANCE = 7;
const CANDIDATE_DISTANCES = [ADJACENT_DISTANCE, 20, 36];
const MARKER_SIZE = { width: 9, height: 9 };
const LINE_SAMPLE_SIZE = { width: 3, height: 3 };
const LABEL_MARGIN = 2;
/** The cost of covering text or a marker, relative to covering the same area of a line. */
const COLLISION_WEIGHT = 50;
const DISTANCE_WEIGHT = 2;

export type LabeledPoint = Point & Readonly<{ text: string | undefined }>;

export type PointLabel = Readonly<{
  text: string;
  box: Box;
  /** The line from the point to a label that is not adjacent to it. */
  leader?: readonly Point[];
}>;

type Candidate = Readonly<{ label: PointLabel; distance: number }>;

function getMarkerBox(point: Point): Box {
  return createCenteredBox(point, MARKER_SIZE);
}

/** Approximates a polyline by a chain of small boxes. */
function samplePolyline(polyline: readonly Point[]): Box[] {
  return windowed(polyline, 2).flatMap(([start, end]) => {
    if (!start || !end) return [];
    const sampleCount = Math.ceil(
      Math.hypot(end.x - start.x, end.y - start.y) / LINE_SAMPLE_SIZE.width,
    );
    return range(sampleCount).map((index) => {
      const x = start.x + ((end.x - start.x) * index) / sampleCount;
      const y = start.y + ((end.y - start.y) * index) / sampleCount;
      return createCenteredBox({ x, y }, LINE_SAMPLE_SIZE);
    });
  });
}

function getCandidates(point: Point, text: string): Candidate[] {
  const { width, height } = estimateTextSize(text);
  const size = { width: width + LABEL_MARGIN, height: height + LABEL_MARGIN };
  return CANDIDATE_DISTANCES.flatMap((distance) =>
    CANDIDATE_ANGLES.map((angle) => {
      const box = createOuterBox(point, distance, angle, size);
      const leader =
        distance > ADJACENT_DISTANCE
          ? [point, getPolarPoint(point, distance - LABEL_MARGIN, angle)]
          : undefined;
      return { label: { text, box, leader }, distance };
    }),
  );
}

export function getTotalOverlapArea(box: Box, obstacles: readonly Box[]): number {
  return sumBy(obstacles, (obstacle) => getOverlapArea(box, obstacle));
}

/** Greedily positions each label in `bounds`, avoiding markers, earlier labels and `polylines`. */
export function layOutPointLabels(
  points: readonly LabeledPoint[],
  polylines: readonly (readonly Point[])[],
  bounds: Box,
): PointLabel[] {
  const lineBoxes = polylines.flatMap(samplePolyline);
  const occupiedBoxes = points.map(getMarkerBox);
  const labels: PointLabel[] = [];

  function getCost({ label: { box }, distance }: Candidate): number {
    const outsideArea = box.width * box.height - getOverlapArea(box, bounds);
    const collisionArea = outsideArea + getTotalOverlapArea(box, occupiedBoxes);
    return Math.round(
      COLLISION_WEIGHT * collisionArea +
        getTotalOverlapArea(box, lineBoxes) +
        DISTANCE_WEIGHT * distance,
    );
  }

  for (const { text, ...point } of points) {
    if (text === undefined) continue;
    const { label } = getCandidates(point, text)
      .map((candidate) => ({ ...candidate, cost: getCost(candidate) }))
      .reduce((best, candidate) => (candidate.cost < best.cost ? candidate : best));
    labels.push(label);
    occupiedBoxes.push(label.box, ...samplePolyline(label.leader ?? []));
  }
  return labels;
}
