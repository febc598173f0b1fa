import { createPermissionGate } from './permission-gate';

function createGate(response: { granted: boolean; canAskAgain: boolean }) {
  const query = async () => response;
  return createPermissionGate(query, query);
}

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads %j as %s', async (response, expectedStatus) => {
  expect(await createGate(response).getPermission()).toBe(expectedStatus);
});

it('reports a refused prompt as denied although the system would ask again', async () => {
  const gate = createGate({ granted: false, canAskAgain: true });

  expect(await gate.requestPermission()).toBe('denied');
});
