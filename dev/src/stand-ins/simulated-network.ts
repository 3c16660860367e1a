import type { Connectivity, Fetch } from '@catch/client/services';
import { readConditions, watchConditions } from './conditions';

export const SIMULATED_CONNECTIVITY: Connectivity = {
  subscribe: (listener) => watchConditions(({ network }) => listener(network !== 'airplane')),
};

export const fetchOverSimulatedNetwork: Fetch = async (url, request) => {
  const { network } = readConditions();
  if (network === 'airplane') throw new TypeError('Network request failed: airplane mode.');
  if (network === 'captivePortal') {
    return new Response('<h1>You have no airtime</h1>', {
      headers: { 'content-type': 'text/html' },
    });
  }
  const response = await fetch(url, request);
  if (network === 'lostReplies') throw new TypeError('Network request failed: reply dropped.');
  return response;
};
