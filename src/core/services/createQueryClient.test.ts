import { advanceClock, type ServicesHarness, setUpHarness } from '@test-utils/ServicesHarness';

let harness: ServicesHarness;
setUpHarness(newHarness => (harness = newHarness));

test.each([
  ['admin.changed', 'admin'],
  ['devices.changed', 'devices'],
] as const)('on %s invalidates only the %s queries', async (type, root) => {
  await harness.signIn();
  const { queryClient } = harness.services;
  ['admin', 'devices'].forEach(key => queryClient.setQueryData([key, 'list'], []));

  harness.transport.sendToApp({ type });
  await advanceClock();

  const staleQueries = queryClient.getQueryCache().findAll({ stale: true });
  expect(staleQueries.map(({ queryKey }) => queryKey)).toEqual([[root, 'list']]);
});
