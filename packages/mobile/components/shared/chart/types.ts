export interface ChartPoint {
  x: number;
  y: number;
}

/** A label at a value of the x or the y axis. */
export interface AxisLabel {
  value: number;
  text: string;
}

/** A dot on one of the chart's points. Scrubbing snaps to it. */
export interface ChartMarker {
  index: number;
  color: string;
  label: string;
  labelPosition: 'above' | 'aboveLeft' | 'below';
}

/** A shaded range of the x axis. */
export interface ChartBand {
  startX: number;
  endX: number;
  color: string;
}

/** A further line behind the chart's own. It cannot be scrubbed. */
export interface ChartOverlay {
  id: string;
  points: readonly ChartPoint[];
  color: string;
  strokeWidth: number;
}

/** Maps values to positions in points from the chart's top left corner. */
export interface ChartScales {
  x: (value: number) => number;
  y: (value: number) => number;
}

/** What a chart shows. Memoize the arrays: a new one redraws the chart. */
export interface ChartContent {
  /** At least one, ascending by x. */
  points: readonly ChartPoint[];
  /** A six-digit hex color, from the palette. */
  color: string;
  /** The y value of a dashed line. */
  baseline?: number;
  yScaleType?: 'linear' | 'log';
  /** Whether a gradient fills the area under the line. The default is true. */
  hasArea?: boolean;
  /** Extends the x axis past the last point. */
  maxX?: number;
  /** Each has a grid line. */
  yLabels?: readonly AxisLabel[];
  markers?: readonly ChartMarker[];
  bands?: readonly ChartBand[];
  overlays?: readonly ChartOverlay[];
}
