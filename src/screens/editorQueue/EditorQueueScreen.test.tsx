import { act, screen } from '@testing-library/react-native';

import type { EditorQueueItem } from '@/api/schema';
import { createTestContext } from '@test/createTestContext';
import { createEditorSubmission, createQueuePage } from '@test/factories/submissions';
import { emitLiveEvent } from '@test/liveEvents';
import { renderScreen } from '@test/renderWithApp';
import { pressButton, pressOption } from '@test/userActions';

import { EditorQueueScreen } from './EditorQueueScreen';

function createQueueContext(items: EditorQueueItem[]) {
  return createTestContext({
    routes: {
      'GET /editor/submissions': ({ query }) =>
        createQueuePage(items.filter(({ kind }) => kind === query.get('kind'))),
    },
  });
}

test('opens a correction from its tab', async () => {
  const { submission } = createEditorSubmission({ kind: 'correction' });
  const { onNavigate } = await renderScreen(
    EditorQueueScreen,
    await createQueueContext([submission]),
  );

  await pressOption('Corrections, 1 waiting');
  await pressButton(/From submitter/);

  expect(onNavigate).toHaveBeenCalledWith('EditorSubmission', { submissionId: submission.id });
});

test.each(['editor-queue-changed', 'connected'] as const)(
  'shows a new item on %s',
  async (type) => {
    const items: EditorQueueItem[] = [];
    const context = await createQueueContext(items);
    await renderScreen(EditorQueueScreen, context);
    await screen.findByText('All caught up');
    items.push(createEditorSubmission().submission);

    await act(() => emitLiveEvent(context, type));

    expect(await screen.findByText(/From submitter/)).toBeOnTheScreen();
  },
);

test('says that editing needs a connection', async () => {
  const context = await createQueueContext([]);
  context.setOnline(false);

  await renderScreen(EditorQueueScreen, context);

  expect(await screen.findByText(/Editing needs a connection/)).toBeOnTheScreen();
});
