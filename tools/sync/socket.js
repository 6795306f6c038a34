/** Calls `onChange` when the server announces a change. Polling covers a closed socket. */
export const createChangeSocket = ({ api, network, onChange }) => {
  const url = `${api.instance.defaults.baseURL}/sync/socket`.replace(/^http/, 'ws');
  let socket = null;

  return {
    /** Call it after a successful request, when the access token is known to be valid. */
    ensureOpen: () =>
      api.sendAuthorized(({ Authorization }) => {
        if (socket) {
          return;
        }
        socket = network.openSocket(url);
        socket.onopen = () => socket.send(Authorization.replace('Bearer ', ''));
        socket.onmessage = () => onChange();
        socket.onclose = () => {
          socket = null;
        };
      }),

    close: () => socket?.close(),
  };
};
