import { runAfterPaint } from './runAfterPaint';

it('does not call a callback that was cancelled before the frame', () => {
  const callback = jest.fn();
  const cancel = runAfterPaint(callback);

  cancel();
  jest.runAllTimers();

  expect(callback).not.toHaveBeenCalled();
});

it('does not call a callback that was cancelled just after the frame', () => {
  const callback = jest.fn();
  const cancel = runAfterPaint(callback);

  requestAnimationFrame(cancel);
  jest.runAllTimers();

  expect(callback).not.toHaveBeenCalled();
});
