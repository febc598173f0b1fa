import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Services } from '@/services/create-services';
import type { Preferences } from '@/services/preferences/preference.service';
import type { RootServices } from '@/services/root-services';

export const RootServicesContext = createContext<RootServices | null>(null);
export const ServicesContext = createContext<Services | null>(null);

export function useRootServices(): RootServices {
  const rootServices = use(RootServicesContext);
  if (!rootServices) throw new Error('RootServicesContext has no value');
  return rootServices;
}

/** The services of the open archive. */
export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('ServicesContext has no value: the archive is not open');
  return services;
}

export function usePlatform() {
  return useRootServices().platform;
}

export function usePreference<Value>(selectValue: (preferences: Preferences) => Value): Value {
  return useStore(useRootServices().preferenceService.store, selectValue);
}
