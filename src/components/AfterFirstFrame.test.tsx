import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { advanceFrames } from '../../test/renderScreen';
import { AfterFirstFrame } from './AfterFirstFrame';

const renderContent = () =>
  render(
    <AfterFirstFrame>
      <Text>Content</Text>
    </AfterFirstFrame>
  );

it('leaves its children out of the first frame', () => {
  renderContent();

  expect(screen.queryByText('Content')).toBeNull();
});

it('shows its children after the first frame', async () => {
  renderContent();

  await advanceFrames();

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
