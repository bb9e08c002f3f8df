/** Has the `addListener` of an Expo event emitter, and lets a test emit. */
export function createMockEmitter() {
  const subscriptions = new Set();
  const findSubscriptions = (eventName) =>
    [...subscriptions].filter(
      (subscription) => subscription.eventName === eventName
    );

  return {
    addListener(eventName, listener) {
      const subscription = {
        eventName,
        listener,
        remove: () => subscriptions.delete(subscription),
      };
      subscriptions.add(subscription);
      return subscription;
    },
    emit(eventName, event) {
      findSubscriptions(eventName).forEach(({ listener }) => listener(event));
    },
    listenerCount: (eventName) => findSubscriptions(eventName).length,
  };
}
