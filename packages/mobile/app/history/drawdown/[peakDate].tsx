export { DrawdownScreen as default } from '@/components/features/history/DrawdownScreen';
