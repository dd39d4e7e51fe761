import assert from 'node:assert/strict';
import type { Locator } from 'playwright-core';

/** Fractions of a surface's width and height, from its top left corner. */
type RelativePoint = [x: number, y: number];

const SIGNATURE_POINTS: RelativePoint[] = [
  [0.15, 0.7],
  [0.3, 0.3],
  [0.4, 0.7],
  [0.55, 0.4],
  [0.65, 0.6],
  [0.85, 0.45],
];

export async function drawStroke(
  surface: Locator,
  points = SIGNATURE_POINTS,
): Promise<void> {
  // Hovering waits until the surface is in view and has stopped moving.
  await surface.hover();
  const box = await surface.boundingBox();
  assert(box, `surface ${surface} is not visible`);
  const { mouse } = surface.page();
  for (const [index, [x, y]] of points.entries()) {
    await mouse.move(box.x + x * box.width, box.y + y * box.height, {
      steps: 6,
    });
    if (index === 0) {
      await mouse.down();
    }
  }
  await mouse.up();
}
