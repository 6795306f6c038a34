import { screen } from '@testing-library/react-native';
import { buildCapture, buildEvent } from './factories';
import { pressButton, renderApp } from './renderApp';

/** Stores a capture that another device has uploaded. A higher `minute` is newer. */
export const addUploadedCapture = (server, event, { id, minute = 0, ...fields }) => {
  server.uploads.set(id, JSON.stringify({ width: 600, height: 1800 }));
  return server.saveRecord(
    'capture',
    buildCapture(event, {
      id,
      createdAt: new Date(Date.UTC(2027, 5, 12, 18, minute)).toISOString(),
      remoteUrl: `http://api.test/${id}`,
      mediaType: 'image/jpeg',
      width: 600,
      height: 1800,
      ...fields,
    }),
  );
};

/** Renders an event's detail screen. `captures` has the fields of each uploaded capture. */
export const renderEventDetail = async ({
  eventFields,
  captures = [],
  records,
  ...options
} = {}) => {
  const event = buildEvent(eventFields);
  const app = await renderApp({
    records: { event: [event], ...records },
    configure: ({ server }) =>
      captures.forEach((fields) => addUploadedCapture(server, event, fields)),
    ...options,
  });
  await pressButton(/Ava & Noah/);
  await screen.findByText('Around the booth');
  return { ...app, event };
};

/** Returns the id of the capture that fills the screen, or undefined. */
export const getShownCaptureId = () =>
  screen.queryByTestId(/^capture-/)?.props.testID.replace('capture-', '');
