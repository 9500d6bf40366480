export { WatchlistsScreen as default } from '@/components/features/watchlists/WatchlistsScreen';
