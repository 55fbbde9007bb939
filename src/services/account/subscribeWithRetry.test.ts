import { subscribeWithRetry } from './subscribeWithRetry';

const FIRST_DELAY_MS = 2_000;
let subscribe;
let onData;
let unsubscribe;

const getLastObserver = () => subscribe.mock.lastCall[0];

beforeEach(() => {
  subscribe = jest.fn(() => () => {});
  onData = jest.fn();
  unsubscribe = subscribeWithRetry(subscribe, onData);
  getLastObserver().onError(new Error('permission-denied'));
});

it('subscribes again after an error', () => {
  jest.advanceTimersByTime(FIRST_DELAY_MS);

  expect(subscribe).toHaveBeenCalledTimes(2);
});

it('delivers the data of the new subscription', () => {
  jest.advanceTimersByTime(FIRST_DELAY_MS);

  getLastObserver().onData('rows');

  expect(onData).toHaveBeenCalledWith('rows');
});

it('does not subscribe again once unsubscribed', () => {
  unsubscribe();

  jest.advanceTimersByTime(FIRST_DELAY_MS);

  expect(subscribe).toHaveBeenCalledTimes(1);
});
