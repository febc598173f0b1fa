import type { ServiceContext } from '../service-context';

export type EntitlementService = ReturnType<typeof createEntitlementService>;

export function createEntitlementService(_context: ServiceContext) {
  return {};
}
