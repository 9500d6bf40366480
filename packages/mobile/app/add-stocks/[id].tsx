export { AddStocksScreen as default } from '@/components/features/watchlists/AddStocksScreen';
