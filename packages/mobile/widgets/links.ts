import type { WidgetPreset } from './preset';

const ROOT_LINK = 'tickertile://';
export const COMPANY_LINK_PREFIX = `${ROOT_LINK}company/`;
export const PAYWALL_LINK = `${ROOT_LINK}paywall?feature=widgets`;

export function getCompanyLink(symbol: string): string {
  return COMPANY_LINK_PREFIX + encodeURIComponent(symbol);
}

/** Returns the link to the screen that shows what the widget shows. */
export function getWidgetLink(preset: WidgetPreset, watchlistId: string | undefined): string {
  const marketQuery = `market=${preset.marketId}&frame=${preset.timeFrame}`;
  switch (preset.kind) {
    case 'marketMap':
      return `${ROOT_LINK}/?${marketQuery}`;
    case 'sectors':
      return `${ROOT_LINK}/?${marketQuery}&sector=${preset.sector}`;
    case 'watchlist':
      return `${ROOT_LINK}watchlists${watchlistId ? `?list=${watchlistId}` : ''}`;
    case 'movers':
      return `${ROOT_LINK}movers?${marketQuery}&ranking=${preset.ranking}`;
  }
}
