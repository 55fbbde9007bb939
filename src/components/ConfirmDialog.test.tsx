import { fireEvent, render, screen } from '@testing-library/react-native';
import { ConfirmDialog } from './ConfirmDialog';
import { ContentVisibilityContext } from './ContentVisibilityContext';

function renderDialog({ isContentVisible = true } = {}) {
  const onCancel = jest.fn();
  render(
    <ContentVisibilityContext value={isContentVisible}>
      <ConfirmDialog
        isVisible
        title="Delete entry?"
        message="This cannot be undone."
        confirmLabel="Delete"
        onConfirm={jest.fn()}
        onCancel={onCancel}
      />
    </ContentVisibilityContext>
  );
  return { onCancel };
}

const pressAndroidBack = () => fireEvent(screen.getByText('Delete entry?'), 'requestClose');

it("cancels on Android's back button", () => {
  const { onCancel } = renderDialog();

  pressAndroidBack();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

it('renders nothing while the app lock hides the content', () => {
  renderDialog({ isContentVisible: false });

  expect(screen.toJSON()).toBeNull();
});
