import axios, { type AxiosAdapter, AxiosError } from 'axios';

import { getSwitches } from '../panel/switches';

const networkAdapter = axios.getAdapter(axios.defaults.adapter);

/** Fails every request while the panel's network switch is off. */
export const switchedHttpAdapter: AxiosAdapter = (config) =>
  getSwitches().network === 'online'
    ? networkAdapter(config)
    : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
