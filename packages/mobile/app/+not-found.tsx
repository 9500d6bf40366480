export { NotFoundScreen as default } from '@/components/features/shell/NotFoundScreen';
