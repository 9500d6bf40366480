import { createFakeBilling, createSupporterEntitlement } from '@/test/fakes/createFakeBilling';

import { refreshEntitlement, setEntitlement, useEntitlement } from './entitlement';

it('keeps a purchase that completed while a refresh was in flight', async () => {
  const purchased = createSupporterEntitlement();

  const refresh = refreshEntitlement(createFakeBilling());
  setEntitlement(purchased);
  await refresh;

  expect(useEntitlement.getState()).toEqual(purchased);
});

it('notifies no subscriber when the store reports the same entitlement', async () => {
  const entitlement = createSupporterEntitlement();
  setEntitlement(entitlement);
  const listener = jest.fn();
  const unsubscribe = useEntitlement.subscribe(listener);

  await refreshEntitlement(createFakeBilling({ ...entitlement }));
  unsubscribe();

  expect(listener).not.toHaveBeenCalled();
});
