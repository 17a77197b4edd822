import type { Edition } from '@/boot/edition.types';

import { DemoBanner } from './demo-banner';
import { ROUTING_META_NAME, TOWN_REGION_FILE } from './routing-meta';
import { type DemoControls, type Simulator, startSimulator } from './simulator';

const keepsRealDevices = new URLSearchParams(location.search).get('devices') === 'real';

let simulator: Simulator | undefined;
let demo: DemoControls | undefined;

export const edition: Edition = {
  async replaceDevices(devices) {
    if (keepsRealDevices) return devices;
    // A launch that failed may be tried again, and there is still only one car.
    simulator ??= startSimulator(devices);
    return simulator.devices;
  },

  async onStarted(services) {
    demo = simulator?.connect(services);
    const server = document.querySelector<HTMLMetaElement>(`meta[name="${ROUTING_META_NAME}"]`);
    if (demo && server) {
      await services.core.settings.update({ routingUrl: server.content, searchUrl: '' });
    }
    if (demo && server?.content) {
      const { install, importing, dismiss } = services.regions;
      await install({ url: `${location.origin}/${TOWN_REGION_FILE}` }, { unasked: true });
      const outcome = importing.get();
      if (outcome?.step === 'failed')
        services.core.notices.failure('The town has no streets')(outcome.error);
      dismiss();
    }
    Object.assign(globalThis, { dashcam: { ...services, demo } });
  },

  Banner: () => demo && <DemoBanner demo={demo} />,
};
