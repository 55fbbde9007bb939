import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { advanceTime } from '../../test/renderScreen';
import { NoticeStrip } from './NoticeStrip';

const pressAction = onAction => {
  render(<NoticeStrip message="Failed" actionLabel="Try again" onAction={onAction} />);
  fireEvent.press(screen.getByRole('button'));
};

it('is busy while its action runs', () => {
  pressAction(() => new Promise(() => {}));

  expect(screen.getByRole('button')).toBeBusy();
});

it('offers the action again after it rejects', async () => {
  pressAction(() => Promise.reject(new Error('Request failed')));

  await advanceTime();

  expect(screen.getByRole('button')).toBeEnabled();
});

it('announces an error to screen readers', () => {
  render(<NoticeStrip tone="danger" message="Wrong password" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Wrong password');
});
