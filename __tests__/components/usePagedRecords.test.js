import { act, renderHook } from '@testing-library/react-native';
import range from 'lodash/range';
import { flushPromises } from '../../test/renderApp';
import { createTestDevice } from '../../test/testDevice';
import { usePagedRecords } from '../../tools/contexts/useLiveQuery';
import { WorkspaceContext } from '../../tools/contexts/WorkspaceContext';

const renderTwoPages = async () => {
  const workspace = await createTestDevice().launchApp();
  for (const index of range(100)) {
    await workspace.store.createRecord('contact', { email: `guest${index}@example.com` });
  }
  const hook = renderHook((search) => usePagedRecords('contact', { search }), {
    initialProps: '',
    wrapper: ({ children }) => <WorkspaceContext value={workspace}>{children}</WorkspaceContext>,
  });
  await flushPromises();
  act(() => {
    hook.result.current.loadMore();
  });
  await flushPromises();
  return hook;
};

test('loadMore adds one page', async () => {
  const { result } = await renderTwoPages();

  expect(result.current.data).toHaveLength(80);
});

test('a new search reads only its first page', async () => {
  const { result, rerender } = await renderTwoPages();

  rerender('guest');
  await flushPromises();

  expect(result.current.data).toHaveLength(40);
});
