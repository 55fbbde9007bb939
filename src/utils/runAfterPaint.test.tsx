import { runAfterPaint } from './runAfterPaint';

it('does not call a callback that was cancelled before the frame', () => {
  const callback = jest.fn();
  const cancel = runAfterPaint(callback);

  cancel();
  jest.runAllTimers();

  expect(callback).not.toHaveBeenCalled();
});
