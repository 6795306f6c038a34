import { act, renderHook } from '@testing-library/react-native';
import { useBoothSession } from '../../../components/Booth/useBoothSession';
import { GuestProvider } from '../../../components/Guest/GuestContext';
import { buildEvent } from '../../../test/factories';
import { createTestDevice } from '../../../test/testDevice';
import { FeedbackContext } from '../../../tools/contexts/FeedbackContext';
import { RendererContext } from '../../../tools/contexts/RendererContext';
import { ServicesContext } from '../../../tools/contexts/ServicesContext';
import { useWorkspace } from '../../../tools/contexts/WorkspaceContext';
import { listRecords } from '../../../tools/database/records';
import { getDefaultDesign } from '../../../tools/designs/builtInDesigns';

jest.mock('../../../tools/contexts/WorkspaceContext');

const advanceSeconds = async (count) => {
  for (let second = 0; second < count; second += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
};

// After a 3 s countdown, the camera and then the renderer each take 2 s.
const listCapturesAfterUnmount = async (unmountTimeS) => {
  const { services, launchApp } = createTestDevice();
  const { fileSystem } = services;
  const workspace = await launchApp();
  useWorkspace.mockReturnValue(workspace);
  const writeSlowly = async (content) => {
    await new Promise((resolve) => setTimeout(resolve, 2000));
    return fileSystem.writeTemporaryFile('file.jpg', content);
  };
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <FeedbackContext value={{}}>
        <RendererContext value={() => writeSlowly('result')}>
          <GuestProvider event={buildEvent()} design={getDefaultDesign('4x6')}>
            {children}
          </GuestProvider>
        </RendererContext>
      </FeedbackContext>
    </ServicesContext>
  );
  const { result, unmount } = renderHook(useBoothSession, { wrapper });
  result.current.cameraRef.current = {
    takePhoto: async () => ({ uri: await writeSlowly('shot'), extension: 'jpg' }),
  };

  await act(() => result.current.selectMode('photo'));
  await advanceSeconds(unmountTimeS);
  unmount();
  await advanceSeconds(3);

  const captures = await listRecords(workspace.database, 'capture');
  return Promise.all(captures.map(({ localPath }) => fileSystem.readText(localPath)));
};

test('a shot that finishes after the booth unmounts becomes a capture', async () => {
  expect(await listCapturesAfterUnmount(4)).toEqual(['shot']);
});

test('a result that finishes after the booth unmounts becomes the capture’s file', async () => {
  expect(await listCapturesAfterUnmount(6)).toEqual(['result']);
});
