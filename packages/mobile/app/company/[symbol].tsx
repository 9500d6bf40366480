export { CompanyScreen as default } from '@/components/features/company/CompanyScreen';
