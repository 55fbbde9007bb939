beforeEach(() => {
  jest.useFakeTimers({
    now: new Date('2027-01-13T10:00:00+01:00'),
    // React's `act` waits on these, and would never finish on a fake clock.
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  });
  // Many tests provoke failures that the app logs. A test may assert on this spy.
  jest.spyOn(console, 'warn').mockReset().mockImplementation();
});
