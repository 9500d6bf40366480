export { MapScreen as default } from '@/components/features/map/MapScreen';
