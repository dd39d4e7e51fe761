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

function drawCone(x: number, y: number): string {
  return (
    drawShape(`M${x - 4} ${y - 46}h8l12 46h8v6h-48v-6h8z`, '#ec6a1c') +
    drawShape(`M${x - 8} ${y - 30}h16l3 12h-22z`, '#f7f4ee')
  );
}

export const frame = createScene(LANDSCAPE, [
  drawRect(0, 0, 800, 500, 'sky'),
  applyBlur(
    drawRect(40, 70, 190, 26, '#ffffffc0', 13) +
      drawRect(610, 190, 170, 22, '#ffffffb0', 11),
  ),
  repeatShape(14, index =>
    drawRect(index * 60, 420 + ((index * 37) % 50), 48, 90, '#b4c2cc'),
  ),
  drawRect(0, 490, 800, 110, 'sand'),
  drawShape('M90 510H500L640 556H210z', '#00000028'),
  drawRect(110, 276, 370, 230, '#4a505588'),
  repeatShape(
    3,
    index =>
      drawRect(110 + index * 76, 434, 70, 70, '#b9784e') +
      drawRect(110 + index * 152, 358, 66, 62, '#c2835a'),
  ),
  repeatShape(
    6,
    column =>
      drawRect(100 + column * 76, 196, 16, 314, '#cbc8c0') +
      drawRect(111 + column * 76, 196, 5, 314, '#99968e') +
      drawLine(
        `M${103 + column * 76} 196v-28m5 28v-32m5 32v-28`,
        '#6b4226',
        1.5,
      ),
  ),
  repeatShape(
    4,
    floor =>
      drawRect(86, 268 + floor * 76, 424, 13, '#dedbd3') +
      drawRect(86, 281 + floor * 76, 424, 4, '#77746d'),
  ),
  drawLine('M86 244H510M86 256H510', '#d9482b', 2),
  drawLine('M596 520V96h26V520', '#e2a412', 5),
  repeatShape(16, index =>
    drawLine(`M596 ${100 + index * 26}l26 13l-26 13`, '#c98e0c', 2.5),
  ),
  drawLine('M250 100H740M270 82H622M609 30L596 96M609 30L622 96', '#e2a412', 4),
  repeatShape(17, index =>
    drawLine(`M${260 + index * 20} 100l10 -18l10 18`, '#c98e0c', 2),
  ),
  drawLine(
    'M380 82L609 30L730 98M340 100v36l-26 14m26 -14l26 14',
    '#3b4045',
    1.5,
  ),
  drawRect(300, 150, 80, 9, '#8a4a2b'),
  drawRect(692, 100, 44, 34, '#8f8c85'),
  drawRect(570, 104, 28, 28, '#eef1f3', 4),
  drawRect(573, 108, 14, 14, '#35597a'),
  drawRect(660, 472, 120, 56, '#ecebe4', 2),
  repeatShape(3, index => drawRect(672 + index * 36, 486, 24, 18, '#35597a')),
  repeatShape(3, index => drawCone(150 + index * 190, 578)),
]);

export const rebar = createScene(LANDSCAPE, [
  drawRect(0, 0, 800, 600, 'sand'),
  repeatShape(160, index =>
    drawCircle(
      (index * 173) % 800,
      (index * index * 31) % 600,
      2 + (index % 4),
      '#6e5a3c55',
    ),
  ),
  repeatShape(6, index =>
    drawRect(
      110 + (index % 3) * 260,
      index < 3 ? 232 : 440,
      44,
      30,
      '#cfccc4',
      4,
    ),
  ),
  repeatShape(21, index => {
    const path = `M${index * 50 - 100} 60L${index * 104 - 640} 620`;
    return `<g transform="translate(9 9)">${drawLine(path, '#00000030', 9)}</g>${drawLine(path, '#54311c', 9)}${drawLine(path, '#96603a', 2.5)}`;
  }),
  repeatShape(9, row => {
    const y = 84 + row * 30 + row * row * 4;
    return (
      drawLine(`M0 ${y + 13}H800`, '#00000030', 6 + row) +
      drawLine(`M0 ${y}H800`, '#6b3e22', 6 + row) +
      drawLine(`M0 ${y - 2}H800`, '#b07a4c', 2) +
      `<path d="M0 ${y}H800" stroke="#2e190c70" stroke-width="${7 + row}" stroke-dasharray="2 8"/>`
    );
  }),
  drawRect(0, 0, 800, 58, '#c99a52'),
  drawRect(0, 58, 800, 8, '#00000050'),
  repeatShape(6, index => drawRect(50 + index * 140, 0, 22, 60, '#9c6f33')),
  drawRect(250, 344, 330, 24, '#f5c518'),
  repeatShape(27, index =>
    drawLine(`M${256 + index * 12} 345v${index % 5 ? 7 : 14}`, '#222', 1.5),
  ),
  drawRect(570, 316, 78, 76, '#24282c', 20),
  drawCircle(609, 354, 24, '#f5c518'),
]);

const CRACK_PATH =
  'M236 0l14 62l-18 44l34 58l-6 52l38 46l-10 60l30 52l-8 56l36 58l-12 66l30 60l-6 72l22 114';

export const crack = createScene(PORTRAIT, [
  drawRect(0, 0, 600, 800, 'wall'),
  applyBlur(
    drawLine(CRACK_PATH, '#6f675840', 50) +
      drawRect(40, 560, 150, 200, '#6f675820'),
  ),
  drawLine('M0 210H600M0 610H600M500 0V800', '#00000020', 3),
  repeatShape(6, index =>
    drawCircle(
      90 + (index % 2) * 340,
      110 + Math.floor(index / 2) * 300,
      11,
      '#77736a',
    ),
  ),
  repeatShape(120, index =>
    drawCircle(
      (index * 211) % 600,
      (index * index * 17) % 800,
      1 + (index % 3),
      '#00000024',
    ),
  ),
  `<g transform="translate(3 1)">${drawLine(CRACK_PATH, '#efece4', 6)}</g>`,
  drawLine(CRACK_PATH, '#2b2824', 5),
  drawLine(
    'M298 262l52 14l30 -16l56 26M316 430l-50 34l-12 44l-48 26M266 164l-50 26l-34 -4',
    '#46423b',
    2,
  ),
  drawRect(204, 352, 210, 62, '#00000030', 6),
  drawRect(200, 346, 210, 62, '#fafaf6e0', 6),
  repeatShape(19, index =>
    drawLine(`M${215 + index * 10} 348v${index % 3 ? 12 : 24}`, '#222', 1.5),
  ),
  drawLine('M305 378v24M290 390h30', '#d93025', 2.5),
]);

export const trench = createScene(PORTRAIT, [
  drawRect(0, 0, 600, 230, 'sky'),
  repeatShape(9, index =>
    drawRect(index * 70, 150 + ((index * 23) % 44), 58, 80, '#d9cdb8'),
  ),
  drawRect(0, 220, 600, 580, 'sand'),
  drawShape('M350 236q90 -60 150 10l100 30V520z', '#a98555'),
  drawShape('M262 232h76L580 800H20z', '#8a6842'),
  drawShape('M262 232l20 26L170 800H20z', '#5c432a'),
  drawShape('M282 258h36L440 800H170z', '#a89878'),
  drawShape('M296 258h16L400 800H250z', '#00000040'),
  drawShape('M292 254h16L372 800H232z', '#1f5c9f'),
  drawShape('M298 254h4L312 800H280z', '#6ba7e0'),
  repeatShape(4, index => {
    const y = 320 + index * 60 + index * index * 26;
    const radius = 9 + (y - 254) * 0.116;
    return drawLine(
      `M${301 - radius} ${y}q${radius} ${-radius * 0.7} ${radius * 2} 0`,
      '#123a68',
      5 + index * 3,
    );
  }),
  drawLine('M226 330H378M166 470H438', '#c99a52', 11),
  drawLine('M222 216L150 300L50 430', '#d93025', 3),
  drawCone(222, 262),
  drawCone(150, 346),
  drawCone(50, 476),
]);
