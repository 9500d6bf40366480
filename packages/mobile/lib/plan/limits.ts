import type { MarketId, TimeFrame } from '@/lib/api/types';

/** The features that the Paywall can name. */
export const SUPPORTER_FEATURES = [
  'timeFrames',
  'themes',
  'appIcons',
  'alerts',
  'closeNote',
  'share',
  'widgets',
  'watchlists',
  'watchlistSize',
] as const;
export type SupporterFeature = (typeof SUPPORTER_FEATURES)[number];

export const DEFAULT_TIME_FRAME = '1D';
export const DEFAULT_THEME_ID = 'classic';
export const DEFAULT_ICON_ID = 'default';

const FREE_TIME_FRAMES: readonly TimeFrame[] = [DEFAULT_TIME_FRAME, '1W'];
const FREE_THEME_IDS: readonly string[] = [DEFAULT_THEME_ID, 'color-safe'];

export const WATCHLIST_LIMITS = {
  free: { listCount: 1, symbolCount: 5 },
  supporter: { listCount: 21, symbolCount: 300 },
} as const;

/** `requiresSupporter` leads to the Paywall, and `limitReached` to a message. */
export type LimitDecision = 'allowed' | 'requiresSupporter' | 'limitReached';

export interface WidgetChoice {
  kind: string;
  size: string;
  marketId: MarketId;
  timeFrame: TimeFrame;
}

/** Answers every "may this user" question, for screens, deep links and widgets. */
export interface Permissions {
  isSupporter: boolean;
  canUseTimeFrame: (timeFrame: TimeFrame) => boolean;
  canUseTheme: (themeId: string) => boolean;
  canUseAppIcon: (iconId: string) => boolean;
  canUseWidget: (widget: WidgetChoice) => boolean;
  canUseAlerts: boolean;
  canUseCloseNote: boolean;
  canShare: boolean;
  /** The order decides which list stays editable after a lapse. */
  canReorderWatchlists: boolean;
  /** `listIndex` is the list's position in the user's order. Lists past the limit are read-only. */
  canEditWatchlist: (listIndex: number) => boolean;
  checkNewWatchlist: (listCount: number) => LimitDecision;
  checkNewSymbol: (symbolCount: number) => LimitDecision;
}

function isFreeWidget({ kind, size, marketId, timeFrame }: WidgetChoice): boolean {
  return (
    kind === 'marketMap' &&
    size === 'medium' &&
    marketId === 'sp500' &&
    FREE_TIME_FRAMES.includes(timeFrame)
  );
}

function createPermissions(isSupporter: boolean): Permissions {
  const limits = isSupporter ? WATCHLIST_LIMITS.supporter : WATCHLIST_LIMITS.free;
  const refusal = isSupporter ? 'limitReached' : 'requiresSupporter';
  return {
    isSupporter,
    canUseTimeFrame: (timeFrame) => isSupporter || FREE_TIME_FRAMES.includes(timeFrame),
    canUseTheme: (themeId) => isSupporter || FREE_THEME_IDS.includes(themeId),
    canUseAppIcon: (iconId) => isSupporter || iconId === DEFAULT_ICON_ID,
    canUseWidget: (widget) => isSupporter || isFreeWidget(widget),
    canUseAlerts: isSupporter,
    canUseCloseNote: isSupporter,
    canShare: isSupporter,
    canReorderWatchlists: isSupporter,
    canEditWatchlist: (listIndex) => listIndex < limits.listCount,
    checkNewWatchlist: (listCount) => (listCount < limits.listCount ? 'allowed' : refusal),
    checkNewSymbol: (symbolCount) => (symbolCount < limits.symbolCount ? 'allowed' : refusal),
  };
}

const FREE_PERMISSIONS = createPermissions(false);
const SUPPORTER_PERMISSIONS = createPermissions(true);

export function getPermissions(isSupporter: boolean): Permissions {
  return isSupporter ? SUPPORTER_PERMISSIONS : FREE_PERMISSIONS;
}
