import { useMemo } from 'react';

import { type ApiClient, createApiClient } from '@/lib/api/client';
import { useServices } from '@/services/ServicesProvider';

export function useApi(): ApiClient {
  const services = useServices();
  return useMemo(() => createApiClient(services), [services]);
}
