export { CompareScreen as default } from '@/components/features/history/CompareScreen';
