import { clamp } from 'es-toolkit/math/clamp';
import { sumBy } from 'es-toolkit/math/sumBy';

export type Point = Readonly<{ x: number; y: number }>;
export type Size = Readonly<{ width: number; height: number }>;
/** `x` and `y` are the top left corner. */
export type Box = Point & Size;
export type Polyline = readonly Point[];

export function getDistance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

/** `angle` is in radians, clockwise from the top. */
export function getPolarPoint(center: Point, radius: number, angle: number): Point {
  return { x: center.x + radius * Math.sin(angle), y: center.y - radius * Math.cos(angle) };
}

export function createCenteredBox(center: Point, { width, height }: Size): Box {
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

export function getBoxCenter({ x, y, width, height }: Box): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

/** Returns the distance to the nearest edge of `box`, or 0 if `point` is inside it. */
export function getDistanceToBox(point: Point, { x, y, width, height }: Box): number {
  return getDistance(point, { x: clamp(point.x, x, x + width), y: clamp(point.y, y, y + height) });
}

/** Returns a box of `size` in the direction `angle`, just outside the circle of `radius`. */
export function createOuterBox(center: Point, radius: number, angle: number, size: Size): Box {
  const x = center.x + (radius + size.width / 2) * Math.sin(angle);
  const y = center.y - (radius + size.height / 2) * Math.cos(angle);
  return createCenteredBox({ x, y }, size);
}

export function getOverlapArea(a: Box, b: Box): number {
  const width = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
  const height = Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);
  return Math.max(0, width) * Math.max(0, height);
}

export function getTotalOverlapArea(box: Box, obstacles: readonly Box[]): number {
  return sumBy(obstacles, (obstacle) => getOverlapArea(box, obstacle));
}

export function createPolylinePath(points: Polyline): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(2)},${y.toFixed(2)}`).join('L')}`;
}

export function createPolygonPath(points: readonly Point[]): string {
  return `${createPolylinePath(points)}Z`;
}

export function createBoxesPath(boxes: readonly Box[]): string {
  return boxes
    .map(({ x, y, width, height }) => `M${x},${y}h${width}v${height}h${-width}Z`)
    .join('');
}
