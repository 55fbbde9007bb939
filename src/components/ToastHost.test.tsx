import { act, render, screen } from '@testing-library/react-native';
import { ContentVisibilityContext } from './ContentVisibilityContext';
import { showToast } from './showToast';
import { ToastHost } from './ToastHost';

function renderToast({ isContentVisible = true } = {}) {
  render(
    <ContentVisibilityContext value={isContentVisible}>
      <ToastHost />
    </ContentVisibilityContext>
  );
  act(() => showToast('Entry saved', 'success'));
}

it('shows the message of showToast', () => {
  renderToast();

  expect(screen.getByText('Entry saved')).toBeOnTheScreen();
});

it('removes the message after its timeout', () => {
  renderToast();

  act(() => jest.advanceTimersByTime(5000));

  expect(screen.queryByText('Entry saved')).toBeNull();
});

it('shows nothing while the app lock hides the content', () => {
  renderToast({ isContentVisible: false });

  expect(screen.queryByText('Entry saved')).toBeNull();
});
