import axios, { AxiosError } from 'axios';

const FAULT_PROBABILITY = 0.25;
const JSON_HEADERS = { 'content-type': 'application/json' };

const sendOverHttp = axios.getAdapter('http');

/** Carries one device's requests to the real server. `delayedRequests` are delivered later. */
export const createFaultyLink = (random) => {
  const link = { isFaulty: false, delayedRequests: [] };

  const dropRequest = async () => {
    throw new AxiosError('Network Error');
  };
  const faults = [
    dropRequest,
    function dropReply(sendRequest) {
      return sendRequest().then(dropRequest);
    },
    async function duplicateRequest(sendRequest) {
      return (await Promise.all([sendRequest(), sendRequest()]))[1];
    },
    function delayRequest(sendRequest) {
      link.delayedRequests.push(sendRequest);
      return dropRequest();
    },
    function returnServerError() {
      return { status: 500, headers: JSON_HEADERS, data: '{"error":{"code":"server_error"}}' };
    },
    function returnCaptivePortal() {
      return { status: 200, headers: { 'content-type': 'text/html' }, data: '<html>Wi-Fi</html>' };
    },
  ];

  const transmitRequest = (sendRequest) =>
    link.isFaulty && random.getFraction() < FAULT_PROBABILITY
      ? random.pickItem(faults)(sendRequest)
      : sendRequest();

  link.httpAdapter = async (config) => {
    const response = await transmitRequest(() => sendOverHttp({ ...config, validateStatus: null }));
    if (response.status >= 400) {
      throw new AxiosError(`Status ${response.status}`, undefined, config, undefined, response);
    }
    return response;
  };

  link.uploadFile = async ({ url, headers, parameters, content }) => {
    const form = new FormData();
    form.set('md5', parameters.md5);
    form.set('file', new Blob([content]));
    const { status, data } = await transmitRequest(() =>
      axios.post(url, form, { headers, responseType: 'text', validateStatus: null }),
    );
    return { status, body: data };
  };

  return link;
};
