/** A vertical gradient from the first color to the second. */
export type Gradient = readonly [top: string, bottom: string];

export interface IconStyle {
  background: Gradient;
  /** One fill for each of the five tiles, largest first. */
  tileFills: readonly [Gradient, Gradient, Gradient, Gradient, Gradient];
  /** Stroke colors in the order of `tileFills`. */
  tileOutlines?: readonly [string, string, string, string, string];
  /** Lengths are in percent of the treemap's width. */
  gap: number;
  cornerRadius: number;
  /** Blur radius of the halo around the outlines and the trend line. */
  glowRadius?: number;
  /** Lines in the background color, drawn across the tiles. */
  texture?: 'scanlines' | 'hatching';
  trendLine: { color: string; shape: 'sloped' | 'stepped' };
}

function createSolid(color: string): Gradient {
  return [color, color];
}

export const ICON_STYLES = {
  default: {
    background: ['#16203a', '#090e1a'],
    tileFills: [
      ['#2fd672', '#0f9d4c'],
      ['#f6565c', '#d42434'],
      ['#9b72fb', '#7c3aed'],
      ['#128a4b', '#0d6a3b'],
      ['#b3283b', '#8f1e30'],
    ],
    gap: 4,
    cornerRadius: 8,
    trendLine: { color: '#ffffff', shape: 'sloped' },
  },
  daylight: {
    background: ['#ffffff', '#e6ecf5'],
    tileFills: [
      ['#19ad58', '#087a3c'],
      ['#ef4650', '#cf1f2e'],
      createSolid('#7fd6a0'),
      createSolid('#c3cedd'),
      createSolid('#f79a9e'),
    ],
    gap: 4,
    cornerRadius: 8,
    trendLine: { color: '#ffffff', shape: 'sloped' },
  },
  violet: {
    background: ['#9b6cff', '#5b21b6'],
    tileFills: [
      ['#ffffff', '#ede9fe'],
      createSolid('#ffffff99'),
      createSolid('#ffffff66'),
      createSolid('#ffffff40'),
      createSolid('#ffffffb3'),
    ],
    gap: 4,
    cornerRadius: 10,
    trendLine: { color: '#7c3aed', shape: 'sloped' },
  },
  pastel: {
    background: ['#fff8f0', '#fde7ef'],
    tileFills: [
      createSolid('#63d6a0'),
      createSolid('#fb8fa0'),
      createSolid('#c4b5fd'),
      createSolid('#fcd68a'),
      createSolid('#9ad4f5'),
    ],
    gap: 6,
    cornerRadius: 18,
    trendLine: { color: '#ffffff', shape: 'sloped' },
  },
  neon: {
    background: ['#0b0618', '#030208'],
    tileFills: [
      createSolid('#19f5a41f'),
      createSolid('#ff3d711f'),
      createSolid('#a78bfa1f'),
      createSolid('#22d3ee1f'),
      createSolid('#ff3d711f'),
    ],
    tileOutlines: ['#19f5a4', '#ff3d71', '#a78bfa', '#22d3ee', '#ff3d71'],
    gap: 8,
    cornerRadius: 7,
    glowRadius: 2.2,
    trendLine: { color: '#19f5a4', shape: 'sloped' },
  },
  terminal: {
    background: createSolid('#020603'),
    tileFills: [
      createSolid('#22e05a'),
      createSolid('#0f6b2b'),
      createSolid('#17a03f'),
      createSolid('#0b4d1f'),
      createSolid('#ffb000'),
    ],
    gap: 3,
    cornerRadius: 0,
    texture: 'scanlines',
    trendLine: { color: '#020603', shape: 'stepped' },
  },
  newsprint: {
    background: ['#f6efe0', '#e9dec8'],
    tileFills: [
      createSolid('#a3bd9a'),
      createSolid('#a23b32'),
      createSolid('#2f6b4a'),
      createSolid('#c9bb9d'),
      createSolid('#dba595'),
    ],
    tileOutlines: ['#24201a', '#24201a', '#24201a', '#24201a', '#24201a'],
    gap: 0,
    cornerRadius: 0,
    texture: 'hatching',
    trendLine: { color: '#24201a', shape: 'sloped' },
  },
  gold: {
    background: ['#2a2419', '#0b0906'],
    tileFills: [
      ['#ffe9a3', '#d9a030'],
      ['#e8bd5c', '#a9741b'],
      ['#c8962f', '#87590f'],
      ['#8f6a22', '#5e410e'],
      ['#f3d27d', '#c08a22'],
    ],
    gap: 3,
    cornerRadius: 4,
    trendLine: { color: '#1c160b', shape: 'sloped' },
  },
} satisfies Record<string, IconStyle>;

const WHITE = createSolid('#ffffff');

/** For the icons that Android tints by alpha. The transparent trend line is cut out of its tile. */
export const SILHOUETTE_STYLE: IconStyle = {
  background: createSolid('#00000000'),
  tileFills: [WHITE, WHITE, WHITE, WHITE, WHITE],
  gap: 7,
  cornerRadius: 8,
  trendLine: { color: '#00000000', shape: 'sloped' },
};
