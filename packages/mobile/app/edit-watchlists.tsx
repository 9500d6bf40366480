export { EditWatchlistsScreen as default } from '@/components/features/watchlists/EditWatchlistsScreen';
