export { LegalScreen as default } from '@/components/features/legal/LegalScreen';
