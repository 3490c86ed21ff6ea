import { createLifecycleStandIn } from '../../test/standIns/lifecycle';

export const previewLifecycle = createLifecycleStandIn();

document.addEventListener('visibilitychange', () =>
  previewLifecycle.emitState(document.hidden ? 'background' : 'active'),
);
