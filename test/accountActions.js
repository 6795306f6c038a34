import { buildErrorReply } from './memorySyncServer';
import { openTab, pressButton, renderApp } from './renderApp';

/** Renders the app and opens a tile of the More grid. */
export const renderArea = async (areaName, options) => {
  const app = await renderApp(options);
  await openTab('More');
  await pressButton(areaName);
  return app;
};

export const listRequestBodies = (server, route) =>
  server.requests.filter((request) => request.route === route).map(({ body }) => body);

export const revokeSession = (server) => {
  for (const route of ['GET /sync/pull', 'POST /sync/push', 'POST /auth/refresh']) {
    server.setRoute(route, () => buildErrorReply(401, 'unauthorized'));
  }
};
