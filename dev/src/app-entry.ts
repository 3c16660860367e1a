/** The browser app, with stand-ins for the network, the GPS and the clock. */
import { createBrowserServices } from '@catch/app/src/platform/browser/browser-services';
import { renderApp } from '@catch/app/src/platform/browser/render-app';
import { getSimulatedTime } from './stand-ins/simulated-clock';
import { SIMULATED_LOCATION } from './stand-ins/simulated-location';
import { fetchOverSimulatedNetwork, SIMULATED_CONNECTIVITY } from './stand-ins/simulated-network';

const browserServices = createBrowserServices();

renderApp({
  ...browserServices,
  location: SIMULATED_LOCATION,
  async openClientServices() {
    const services = await browserServices.openClientServices();
    return {
      ...services,
      connectivity: SIMULATED_CONNECTIVITY,
      fetch: fetchOverSimulatedNetwork,
      clock: { ...services.clock, now: getSimulatedTime },
    };
  },
});
