import { render, screen } from '@testing-library/react-native';

import { AppProvider } from '@/AppProvider';
import { Text } from '@/components/ui/Text';
import { createTestContext } from '@test/createTestContext';
import { pressButton } from '@test/userActions';

import { ErrorBoundary } from './ErrorBoundary';

afterEach(() => jest.restoreAllMocks());

async function renderFailingChild(error: Error) {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Child = jest.fn((): React.ReactNode => {
    throw error;
  });
  const onError = jest.fn();
  await render(
    <AppProvider context={await createTestContext()}>
      <ErrorBoundary onError={onError}>
        <Child />
      </ErrorBoundary>
    </AppProvider>,
  );
  return { Child, onError };
}

test('reports a render error once', async () => {
  const error = new Error('Render failed');

  const { onError } = await renderFailingChild(error);

  expect(onError.mock.calls).toEqual([[error]]);
});

test('mounts its children again from the recovery screen', async () => {
  const { Child } = await renderFailingChild(new Error('Render failed'));
  Child.mockReturnValue(<Text>Home</Text>);

  await pressButton('Reopen Curlprint');

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
