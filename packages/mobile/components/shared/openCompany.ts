import { router } from 'expo-router';

export function openCompany(symbol: string): void {
  router.push({ pathname: '/company/[symbol]', params: { symbol } });
}
