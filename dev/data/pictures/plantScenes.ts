import type { Picture } from './svg';
import {
  applyBlur,
  createScene,
  drawCircle,
  drawLine,
  drawRect,
  drawShape,
  LANDSCAPE,
  PORTRAIT,
  repeatShape,
} from './svg';

const PLANT_ROOM = [
  drawRect(0, 0, 800, 440, 'wall'),
  repeatShape(6, row => drawLine(`M0 ${row * 74}H800`, '#0000000f', 2)),
  drawRect(0, 440, 800, 160, 'floor'),
  drawRect(0, 424, 800, 18, '#6b6f6d'),
];

function drawGauge(x: number, y: number): string {
  const drawTick = (index: number) =>
    `<path d="M0 -27v7" stroke="#333" stroke-width="2" transform="rotate(${index * 30 - 120})"/>`;
  return `<g transform="translate(${x} ${y})">
    ${drawRect(-6, 30, 12, 70, '#b08d3c')}${drawRect(-13, 56, 26, 14, '#8a6d2a', 3)}
    ${drawCircle(0, 0, 39, 'steel')}${drawCircle(0, 0, 32, '#fbfbf7')}
    ${repeatShape(9, drawTick)}${drawLine('M0 0L14 -18', '#c62f26', 3)}${drawCircle(0, 0, 4, '#222')}
  </g>`;
}

export const flange = createScene(LANDSCAPE, [
  ...PLANT_ROOM,
  drawRect(0, 52, 800, 12, 'steel'),
  applyBlur(
    drawRect(-20, 330, 840, 70, '#00000038') +
      drawRect(-20, 500, 840, 34, '#00000040'),
  ),
  repeatShape(
    2,
    index =>
      drawRect(130 + index * 500, 340, 36, 180, '#4b535b') +
      drawRect(106 + index * 500, 514, 84, 14, '#394047', 3),
  ),
  drawGauge(620, 150),
  drawRect(182, 130, 14, 80, '#9aa2a9'),
  drawRect(156, 186, 66, 60, 'bluePipe', 10),
  drawLine(
    'M109 130a80 20 0 1 0 160 0a80 20 0 1 0 -160 0h160M165 112l48 36M213 112l-48 36',
    '#c0322a',
    9,
  ),
  drawRect(0, 232, 800, 124, 'bluePipe'),
  drawRect(120, 216, 138, 156, 'bluePipe', 26),
  drawRect(346, 220, 108, 148, 'bluePipe', 14),
  repeatShape(
    5,
    index =>
      drawRect(344, 201 + index * 44, 112, 10, 'steel', 2) +
      drawRect(352, 195 + index * 44, 96, 22, 'steel', 3),
  ),
  drawRect(368, 178, 64, 232, 'bluePipe', 7),
  drawRect(397, 180, 6, 228, '#14181c'),
  drawShape('M392 340q-6 40 -2 70h22q2 -44 -4 -70z', '#8a4b1fb0'),
  drawShape(
    'M400 424q-11 20 0 22q11 -2 0 -22M400 470q-8 15 0 17q8 -2 0 -17',
    '#d9efff',
  ),
  drawShape(
    'M300 548q30 -30 110 -24q100 -2 96 22q-20 26 -110 24q-80 4 -96 -22',
    '#3c4b5799',
  ),
  drawLine('M366 544q34 -9 70 0', '#ffffff70', 3),
  drawRect(500, 276, 104, 32, '#f4f4ee', 3),
  drawShape('M514 287h52v-8l26 13l-26 13v-8h-52z', '#1d7a44'),
]);

const CIRCLE_PATH = 'M290 300a110 158 0 1 0 220 0a110 158 0 1 0 -220 0';
const ARROW_PATH = 'M660 470L520 536m24 -36l-24 36l44 4';

/** Each mark lies over its outline, as the app draws them. */
export const markedFlange: Picture = {
  ...flange,
  content:
    flange.content +
    drawLine(CIRCLE_PATH, '#FFFFFF', 12) +
    drawLine(CIRCLE_PATH, '#EF2B2B', 8) +
    drawLine(ARROW_PATH, '#0B0D12', 12) +
    drawLine(ARROW_PATH, '#FFD60A', 8),
};

export const pump = createScene(LANDSCAPE, [
  ...PLANT_ROOM,
  applyBlur(drawRect(90, 520, 660, 40, '#00000060')),
  drawRect(80, 470, 640, 66, '#b9b5ab', 4),
  repeatShape(16, index =>
    drawShape(`M${80 + index * 39} 536l16 -20h20l-16 20z`, '#e0b31e'),
  ),
  drawRect(110, 446, 580, 26, '#2c3339', 3),
  drawRect(430, 400, 190, 48, '#143a66'),
  drawRect(184, 400, 110, 48, '#7d1a15'),
  drawRect(206, 0, 66, 260, '#b52a22'),
  drawRect(220, 0, 12, 260, '#ee6f6299'),
  drawRect(186, 150, 106, 28, 'redPipe', 4),
  drawRect(0, 300, 170, 74, 'redPipe'),
  drawRect(84, 278, 28, 118, 'redPipe', 4),
  drawRect(310, 308, 110, 58, '#e0a81e', 8),
  drawCircle(239, 335, 94, 'redPipe'),
  drawCircle(239, 335, 58, '#a3241d'),
  repeatShape(8, index =>
    drawCircle(
      239 + 75 * Math.cos((index * Math.PI) / 4),
      335 + 75 * Math.sin((index * Math.PI) / 4),
      6,
      'steel',
    ),
  ),
  drawCircle(239, 335, 24, 'steel'),
  drawLine('M530 230V190q0 -30 30 -30H800', '#24282c', 10),
  drawRect(486, 218, 88, 44, '#1c5290', 6),
  drawRect(400, 254, 280, 164, 'bluePipe', 26),
  repeatShape(9, index =>
    drawLine(`M426 ${272 + index * 16}H620`, '#0b254490', 4),
  ),
  drawRect(490, 310, 70, 44, 'steel', 3),
  drawGauge(350, 150),
  drawLine('M350 248H272', '#b08d3c', 10),
]);

export const panel = createScene(PORTRAIT, [
  drawRect(0, 0, 600, 800, 'wall'),
  repeatShape(
    4,
    index =>
      drawRect(160 + index * 80, 0, 22, 800, '#7f878e') +
      drawRect(164 + index * 80, 0, 5, 800, '#c9ced2'),
  ),
  applyBlur(drawRect(96, 112, 440, 610, '#00000070')),
  drawRect(80, 90, 440, 610, '#8d959b', 10),
  drawRect(92, 102, 416, 586, 'cabinet', 6),
  drawRect(124, 132, 150, 76, '#20262b', 6),
  drawRect(134, 142, 130, 56, '#9fc7a4', 2),
  drawLine('M144 184l20 -18l16 10l22 -22l18 20l34 -14', '#23452b', 3),
  ...(['#d93025', '#f2b01e', '#23a455'] as const).map(
    (color, index) =>
      drawCircle(326 + index * 64, 162, 22, 'steel') +
      drawCircle(326 + index * 64, 162, 16, color) +
      drawCircle(321 + index * 64, 156, 5, '#ffffffa0') +
      drawRect(304 + index * 64, 194, 44, 12, '#f6f6f2'),
  ),
  repeatShape(
    3,
    row =>
      drawRect(120, 240 + row * 118, 360, 82, '#3b4248', 4) +
      drawRect(120, 326 + row * 118, 360, 14, '#f6f6f2') +
      repeatShape(
        9,
        column =>
          drawRect(126 + column * 39, 246 + row * 118, 36, 70, '#eeeeea', 2) +
          drawRect(130 + column * 39, 252 + row * 118, 28, 4, '#d9622b') +
          drawRect(
            135 + column * 39,
            ((column + row) % 4 ? 266 : 286) + row * 118,
            18,
            22,
            '#1f2428',
            2,
          ) +
          drawRect(133 + column * 39, 331 + row * 118, 22, 3, '#666'),
      ),
  ),
  drawShape('M300 604l40 68h-80z', '#f5c518'),
  drawLine('M300 604l40 68h-80zM304 628l-10 18h12l-9 18', '#1b1b1b', 4),
  drawRect(488, 370, 12, 70, '#24282c', 5),
]);

const CABLE_COLORS = [
  '#1c1f22',
  '#b8352b',
  '#2b2f33',
  '#d98324',
  '#1c1f22',
  '#2563a8',
  '#33383d',
];

export const cableTray = createScene(LANDSCAPE, [
  drawRect(0, 0, 800, 600, 'wall'),
  drawRect(0, 0, 800, 70, 'floor'),
  applyBlur(drawShape('M-20 330L820 230V390L-20 560z', '#00000048')),
  drawRect(0, 96, 800, 26, 'redPipe'),
  repeatShape(4, index =>
    drawLine(`M${90 + index * 210} 70V${476 - index * 42}`, '#687078', 6),
  ),
  repeatShape(14, index =>
    drawLine(
      `M${index * 62} ${262 - index * 6.2}l18 ${216 - index * 6}`,
      '#8f989f',
      12,
    ),
  ),
  ...CABLE_COLORS.map((color, index) => {
    const path = `M-10 ${296 + index * 26}Q400 ${254 + index * 22} 810 ${202 + index * 15}`;
    return (
      drawLine(path, color, 17) +
      `<g transform="translate(0 -4)">${drawLine(path, '#ffffff38', 3)}</g>`
    );
  }),
  repeatShape(4, index =>
    drawLine(
      `M${130 + index * 190} ${272 - index * 22}l12 ${164 - index * 16}`,
      '#f0f0ea',
      4,
    ),
  ),
  drawShape('M0 246L800 168v20L0 274zM0 478L800 312v26L0 514z', 'steel'),
  drawLine('M470 398q10 110 90 104t60 50', '#2e9e4b', 7),
  drawCircle(470, 398, 9, '#b08d3c'),
  drawCircle(620, 556, 8, '#b08d3c'),
]);
