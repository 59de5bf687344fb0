export interface CoverPalette {
  background: string;
  primary: string;
  secondary: string;
}

/** Returns SVG elements for a 100 by 100 view box. */
type CoverDesign = (palette: CoverPalette) => string;

export const coverPalettes: Record<string, CoverPalette> = {
  plum: { background: "#2B1055", primary: "#FFC15E", secondary: "#FF5C8A" },
  mint: { background: "#06343C", primary: "#2EE6C5", secondary: "#F7F2D7" },
  brick: { background: "#F2E8D5", primary: "#E4472B", secondary: "#1D2B53" },
  indigo: { background: "#14123C", primary: "#6C7BFF", secondary: "#FF9BE0" },
  lemon: { background: "#1B1B1B", primary: "#FFD23F", secondary: "#FF5E3A" },
  lime: { background: "#0F3D2E", primary: "#B6F55A", secondary: "#FF8FA3" },
  coral: { background: "#FF7A45", primary: "#5B1A66", secondary: "#FFE3C2" },
  candy: { background: "#FFD6E8", primary: "#F0287A", secondary: "#3A1C71" },
  ocean: { background: "#0B4F8A", primary: "#FFE8A3", secondary: "#35D0E8" },
  ice: { background: "#DDF3FA", primary: "#2563C9", secondary: "#0C2340" },
  gold: { background: "#5A1630", primary: "#F5B83D", secondary: "#FFF1D6" },
};

export const coverDesigns: Record<string, CoverDesign> = {
  sunset: ({ background, primary, secondary }) =>
    drawCircle(50, 50, 30, primary) +
    repeatShape(4, (index) => drawRectangle(0, 50 + index * 7, 100, 1.5 + index / 2, background)) +
    drawPath("M0 80 22 66 40 78 64 60 100 80V100H0Z", secondary),
  rings: ({ background, primary, secondary }) =>
    repeatShape(7, (index) => {
      const colors = [primary, secondary, background];
      return drawCircle(62 - index * 2, 40 + index * 2, 68 - index * 10, colors[index % 3]);
    }),
  tiles: ({ primary, secondary }) =>
    drawPath("M0 50A50 50 0 0 1 50 0V50ZM50 50H100A50 50 0 0 1 50 100Z", primary) +
    drawCircle(75, 25, 25, secondary) +
    drawPath("M0 50H50V100Z", secondary),
  waves: ({ primary, secondary }) =>
    repeatShape(9, (index) => {
      const curve = `M${-10 - index * 3} ${6 + index * 11}q12 -10 24 0${"t24 0".repeat(6)}`;
      return drawLine(curve, index % 2 ? secondary : primary, 1.5 + index * 0.6);
    }),
  burst: ({ primary, secondary }) =>
    repeatShape(14, (index) => rotateShape(drawPath("M50 50 38 -30H62Z", primary), index / 14)) +
    drawCircle(50, 50, 19, secondary),
  dots: ({ primary, secondary }) =>
    repeatGrid(4, (column, row) => {
      const color = column === 1 && row === 2 ? secondary : primary;
      return drawCircle(14 + column * 24, 14 + row * 24, 3 + (column + row) * 1.4, color);
    }),
  arches: ({ primary, secondary }) =>
    repeatShape(4, (index) => {
      const radius = 36 - index * 10;
      const arch = `M${50 - radius} 100V55a${radius} ${radius} 0 0 1 ${radius * 2} 0V100`;
      return drawLine(arch, index % 2 ? secondary : primary, 7);
    }),
  moon: ({ background, primary, secondary }) =>
    drawCircle(48, 48, 32, primary) +
    drawCircle(62, 39, 27, background) +
    repeatShape(4, (index) => drawCircle(60 + index * 9, 44 - ((index * 19) % 32), 2, secondary)) +
    drawPath("M0 92Q30 80 55 90T100 86V100H0Z", secondary),
  bars: ({ primary, secondary }) =>
    repeatShape(7, (index) => {
      const height = 14 + ((index * 37 + 11) % 54);
      const bar = `M${14 + index * 12} ${50 - height / 2}v${height}`;
      return drawLine(bar, index % 3 === 1 ? secondary : primary, 8);
    }),
  record: ({ background, primary, secondary }) =>
    drawCircle(50, 50, 42, primary) +
    repeatShape(4, (index) => drawLine(getCirclePath(21 + index * 5), background, 0.7)) +
    drawCircle(50, 50, 14, secondary) +
    drawCircle(50, 50, 2.5, background),
  peaks: ({ primary, secondary }) =>
    drawCircle(76, 24, 11, primary) +
    drawPath("M-10 100 36 26 82 100Z", secondary) +
    drawPath("M34 100 72 50 112 100Z", primary),
  petals: ({ primary, secondary }) =>
    repeatShape(8, (index) => {
      const petal = drawPath("M50 50Q32 26 50 6 68 26 50 50Z", index % 2 ? secondary : primary);
      return rotateShape(petal, index / 8);
    }),
  checks: ({ primary, secondary }) =>
    repeatGrid(5, (column, row) =>
      (column + row) % 2 ? drawRectangle(column * 20, row * 20, 20, 20, primary) : "",
    ) + drawCircle(50, 50, 22, secondary),
  diamonds: ({ background, primary, secondary }) =>
    repeatShape(6, (index) => {
      const radius = 72 - index * 12;
      const colors = [primary, background, secondary];
      const diamond = `M50 ${50 - radius}l${radius} ${radius} -${radius} ${radius} -${radius} -${radius}Z`;
      return drawPath(diamond, colors[index % 3]);
    }),
  stripes: ({ primary, secondary }) =>
    repeatShape(6, (index) => {
      const zigzag = `M-25 ${index * 19 + 10}${"l25 -15 25 15".repeat(3)}`;
      return drawLine(zigzag, index % 2 ? secondary : primary, 8);
    }),
};

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join("");
}

function repeatGrid(size: number, drawShape: (column: number, row: number) => string): string {
  return repeatShape(size * size, (index) => drawShape(index % size, Math.floor(index / size)));
}

function rotateShape(shape: string, turns: number): string {
  return `<g transform="rotate(${turns * 360} 50 50)">${shape}</g>`;
}

function getCirclePath(radius: number): string {
  return `M50 ${50 - radius}a${radius} ${radius} 0 1 0 0.01 0`;
}

function drawCircle(x: number, y: number, radius: number, color?: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`;
}

function drawRectangle(x: number, y: number, width: number, height: number, color: string): string {
  return drawPath(`M${x} ${y}h${width}v${height}h-${width}Z`, color);
}

function drawPath(path: string, color?: string): string {
  return `<path d="${path}" fill="${color}"/>`;
}

function drawLine(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round"/>`;
}
