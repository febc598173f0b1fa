import { renderHook } from '@testing-library/react-native';

import { useImportStore } from '@/store/import.store';

import { createTestServices } from '../../test/support/test-services';
import { useArchiveQueryClient } from './useArchiveQueryClient';

/** Commits three writes, 100 ms apart, during an import. Returns the spy of the refreshes. */
async function writeDuringImport() {
  const services = await createTestServices();
  const { result } = renderHook(() => useArchiveQueryClient(services));
  const invalidateQueries = jest.spyOn(result.current, 'invalidateQueries');
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  useImportStore.setState({ phase: 'running' });
  for (const name of ['a', 'b', 'c']) {
    await services.savedSearchService.addRecentSearch(name);
    await jest.advanceTimersByTimeAsync(100);
  }
  return invalidateQueries;
}

afterEach(() => {
  useImportStore.setState({ phase: 'idle' });
  jest.useRealTimers();
});

it('refreshes at intervals during an import', async () => {
  const invalidateQueries = await writeDuringImport();
  expect(invalidateQueries).toHaveBeenCalledTimes(1);

  await jest.advanceTimersByTimeAsync(3000);

  expect(invalidateQueries).toHaveBeenCalledTimes(2);
});

it('refreshes as soon as the import ends', async () => {
  const invalidateQueries = await writeDuringImport();

  useImportStore.setState({ phase: 'finished' });
  await jest.advanceTimersByTimeAsync(0);

  expect(invalidateQueries).toHaveBeenCalledTimes(2);
});
