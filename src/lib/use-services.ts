import { createContext, use } from 'react';

import type { Services } from '@/types/services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (services === null) throw new Error('useServices was called outside ServicesContext');
  return services;
}
