import { captureAppState } from '../../../../test/support/phone';

import { subscribeToStore } from './store-products';

function setUpSubscription() {
  const emitAppState = captureAppState();
  const storeListeners = new Set<() => void>();
  const listener = jest.fn();
  const unsubscribe = subscribeToStore(
    {
      addListener(_, storeListener) {
        storeListeners.add(storeListener);
        return { remove: () => storeListeners.delete(storeListener) };
      },
    },
    listener,
  );
  const emitPurchase = () => storeListeners.forEach((storeListener) => storeListener());
  return { listener, unsubscribe, emitAppState, emitPurchase };
}

it('reports a change from the store', () => {
  const { listener, emitPurchase } = setUpSubscription();

  emitPurchase();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('reports a return to the foreground', () => {
  const { listener, emitAppState } = setUpSubscription();

  emitAppState('background');
  emitAppState('active');

  expect(listener).toHaveBeenCalledTimes(1);
});

it('reports nothing after unsubscribing', () => {
  const { listener, unsubscribe, emitAppState, emitPurchase } = setUpSubscription();

  unsubscribe();
  emitPurchase();
  emitAppState('active');

  expect(listener).not.toHaveBeenCalled();
});
