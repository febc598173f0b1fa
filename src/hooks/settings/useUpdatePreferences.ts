import { useSaveMutation } from '../useSaveMutation';
import { useRootServices } from '../useServices';

export function useUpdatePreferences() {
  return useSaveMutation(useRootServices().preferenceService.updatePreferences).mutate;
}
