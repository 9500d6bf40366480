export { TabLayout as default } from '@/components/layout/TabLayout';
