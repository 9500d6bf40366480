export { MoversScreen as default } from '@/components/features/movers/MoversScreen';
