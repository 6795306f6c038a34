import axios from 'axios';
import { defineControl, subscribeToControls } from '../controls';

const networkControl = defineControl('Network', ['online', 'offline']);

export const requireNetwork = () => {
  if (networkControl.getValue() === 'offline') {
    throw new Error('The preview has Network=offline.');
  }
};

export const httpAdapter = async (config) => {
  requireNetwork();
  return axios.getAdapter('xhr')(config);
};

export const network = {
  openSocket: (url) => new WebSocket(url),
  subscribe: (listener) =>
    subscribeToControls((control) => control === networkControl && listener()),
};
