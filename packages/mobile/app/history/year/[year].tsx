export { YearScreen as default } from '@/components/features/history/YearScreen';
