// targets/widgets/WidgetDocument.swift decodes these types, and `npm run check:native` compares the
// two. Times are epoch milliseconds, lengths are points, changes are percent, colors are `#rrggbb`.

/** Increase it, here and in Swift, when the meaning of a field changes. */
export const DOCUMENT_VERSION = 1;

/** Everything that a widget needs to draw itself and to fetch new values. */
export interface WidgetDocument {
  version: number;
  presetId: string;
  title: string;
  /** The title of a small widget. */
  shortTitle: string;
  link: string;
  paywallLink: string;
  companyLinkPrefix: string;
  layouts: WidgetLayout[];
  style: WidgetStyle;
  strings: WidgetStrings;
  /** Null when there is nothing to fetch. */
  source: WidgetSource | null;
  /** Null until the first successful request. */
  values: WidgetValues | null;
}

/** An entry of the list from which the user picks a widget's preset. */
export interface PresetSummary {
  id: string;
  kind: string;
  name: string;
}

export interface WidgetRect {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface WidgetLayout {
  size: string;
  width: number;
  height: number;
  /** The time from which the widget shows "Unlock", or null for a free widget. */
  locksAt: number | null;
  header: WidgetRect;
  /** The line of the caption. Null puts the caption at the trailing end of the header. */
  footer: WidgetRect | null;
  tiles: WidgetTile[];
  /** The rectangles of the movers, in rank order. */
  rows: WidgetRect[];
  hasRowSubtitles: boolean;
}

export interface WidgetTile {
  symbol: string;
  rect: WidgetRect;
  cornerRadius: number;
  /** Empty when the tile is too small for a label. */
  titleLines: string[];
  titleSize: number;
  valueSize: number | null;
  link: string | null;
}

export interface WidgetStyle {
  /** `default`, `monospaced` or `serif`. */
  fontDesign: string;
  /** The change at each end of `WidgetPalette.ramp`. */
  changeLimit: number;
  light: WidgetPalette;
  dark: WidgetPalette;
}

export interface WidgetPalette {
  background: string;
  primary: string;
  secondary: string;
  accent: WidgetColorPair;
  up: WidgetColorPair;
  down: WidgetColorPair;
  flat: WidgetColorPair;
  /** From the largest fall to the largest rise. */
  ramp: WidgetTileColors[];
  noData: WidgetTileColors;
}

export interface WidgetColorPair {
  text: string;
  tint: string;
}

export interface WidgetTileColors {
  fill: string;
  outline: string | null;
  label: string;
}

export interface WidgetStrings {
  localeTag: string;
  decimalSeparator: string;
  percentSuffix: string;
  timeFrame: string;
  sampleData: string;
  locked: WidgetMessage;
  /** Shown while there are no values, or no tiles or rows for them. */
  placeholder: WidgetMessage;
  /** Shown when the ranking of a Movers widget is empty. */
  noMovers: WidgetMessage;
}

export interface WidgetMessage {
  /** `lock`, `star`, `offline` or `chart`. */
  icon: string;
  title: string;
  detail: string;
}

export interface WidgetSource {
  /** Changes with any option that makes earlier values inapplicable. */
  key: string;
  /** The response of `url`: `returns`, `snapshots` or `movers`. */
  format: string;
  url: string;
  timeFrame: string;
  ranking: string;
  /** Gives the state of `marketIds`, which only a `returns` response includes. */
  marketsUrl: string;
  marketIds: string[];
  /** Start-of-frame weights for the header's change, by symbol. Empty for a whole market. */
  weights: Record<string, number>;
  /** The languages whose local company names the user reads. */
  localLanguages: string[];
}

export interface WidgetValues {
  /** The `key` of the source that gave these values. */
  sourceKey: string;
  fetchedAt: number;
  updatedAt: number;
  isSimulated: boolean;
  /** The change in the header. */
  change: number | null;
  indexLevel: number | null;
  /** Advancers ÷ (advancers + decliners). */
  advancerShare: number | null;
  /** By symbol. A tile without an entry is gray. */
  changes: Record<string, number>;
  movers: WidgetMover[];
}

export interface WidgetMover {
  symbol: string;
  title: string;
  subtitle: string;
  change: number | null;
}
