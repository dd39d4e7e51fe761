export interface Picture {
  /** SVG elements in a viewBox of `width` by `height`. */
  content: string;
  width: number;
  height: number;
}

export const LANDSCAPE = { width: 800, height: 600 };
export const PORTRAIT = { width: 600, height: 800 };

const GRADIENT_COLORS = {
  sky: ['#5d9bd8', '#a9cdec', '#eef0e6'],
  wall: ['#b4b0a6', '#d6d2c8', '#c2beb3'],
  floor: ['#77746d', '#a09c92'],
  sand: ['#d5bd94', '#b08f60'],
  bluePipe: ['#17467c', '#69a6e0', '#2a6db5', '#1c5290', '#0e2c50'],
  redPipe: ['#8c1d18', '#ee6f62', '#c62f26', '#951f18', '#58100c'],
  steel: ['#7c858d', '#eef1f3', '#aab2b9', '#5d656c'],
  cabinet: ['#d3d8db', '#aeb5ba'],
};

const DEFINITIONS = `
  ${Object.entries(GRADIENT_COLORS).map(defineGradient).join('')}
  <radialGradient id="vignette" r=".75">
    <stop offset=".55" stop-opacity="0"/><stop offset="1" stop-opacity=".24"/>
  </radialGradient>
  <filter id="blur" x="-50%" y="-100%" width="200%" height="300%">
    <feGaussianBlur stdDeviation="9"/>
  </filter>
  <filter id="noise" x="0" y="0" width="1" height="1">
    <feTurbulence type="fractalNoise" baseFrequency=".35" numOctaves="2" stitchTiles="stitch"/>
    <feColorMatrix values="0 0 0 0 0  0 0 0 0 0  0 0 0 0 0  .22 0 0 0 -.08"/>
  </filter>
  <pattern id="grain" width="120" height="120" patternUnits="userSpaceOnUse">
    <rect width="120" height="120" filter="url(#noise)"/>
  </pattern>`;

function defineGradient([id, colors]: [string, string[]]): string {
  const stops = colors.map(
    (color, index) =>
      `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>`;
}

/** A colour, or the name of a gradient or pattern. */
type Paint = `#${string}` | keyof typeof GRADIENT_COLORS | 'grain' | 'vignette';

function formatPaint(paint: Paint): string {
  return paint.startsWith('#') ? paint : `url(#${paint})`;
}

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  paint: Paint,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${formatPaint(paint)}"/>`;
}

export function drawCircle(x: number, y: number, radius: number, paint: Paint) {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${formatPaint(paint)}"/>`;
}

export function drawShape(path: string, paint: Paint): string {
  return `<path d="${path}" fill="${formatPaint(paint)}"/>`;
}

export function drawLine(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function applyBlur(content: string): string {
  return `<g filter="url(#blur)">${content}</g>`;
}

export function repeatShape(count: number, draw: (index: number) => string) {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

/** Adds the grain and dark corners of a phone camera. */
export function createScene(size: typeof LANDSCAPE, shapes: string[]): Picture {
  const finish =
    drawRect(0, 0, size.width, size.height, 'grain') +
    drawRect(0, 0, size.width, size.height, 'vignette');
  return {
    ...size,
    content: `<defs>${DEFINITIONS}</defs>${shapes.join('')}${finish}`,
  };
}

export function formatSvg({ content, width, height }: Picture): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${content}</svg>`;
}
