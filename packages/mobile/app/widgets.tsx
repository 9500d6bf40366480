export { WidgetsScreen as default } from '@/components/features/widgets/WidgetsScreen';
