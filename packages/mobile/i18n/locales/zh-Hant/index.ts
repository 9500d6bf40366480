import alerts from './alerts.json';
import common from './common.json';
import company from './company.json';
import guide from './guide.json';
import history from './history.json';
import industries from './industries.json';
import legal from './legal.json';
import map from './map.json';
import market from './market.json';
import movers from './movers.json';
import paywall from './paywall.json';
import search from './search.json';
import settings from './settings.json';
import share from './share.json';
import watchlists from './watchlists.json';
import widgets from './widgets.json';

export const catalog = {
  alerts,
  common,
  company,
  guide,
  history,
  industries,
  legal,
  map,
  market,
  movers,
  paywall,
  search,
  settings,
  share,
  watchlists,
  widgets,
};
