import { render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { Sheet } from '@/components/ui/Sheet';

afterEach(() => jest.restoreAllMocks());

test('shows its content only once visible', async () => {
  await render(<Sheet visible={false} title="Sort" onClose={jest.fn()} />);
  expect(screen.queryByText('Sort')).not.toBeOnTheScreen();

  await screen.rerender(<Sheet visible title="Sort" onClose={jest.fn()} />);

  expect(screen.getByText('Sort')).toBeOnTheScreen();
});

test('does not call onClose when its owner hides it', async () => {
  const onClose = jest.fn();
  await render(<Sheet visible title="Sort" onClose={onClose} />);

  await screen.rerender(<Sheet visible={false} title="Sort" onClose={onClose} />);

  expect(onClose).not.toHaveBeenCalled();
});

test('consumes the Android back button to close', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  await render(<Sheet visible title="Sort" onClose={onClose} />);
  const handleBackPress = addEventListener.mock.lastCall?.[1] as () => boolean;

  expect(handleBackPress()).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});
