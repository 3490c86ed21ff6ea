import type { Lifecycle, LifecycleState } from '../../src/services/services';

export type LifecycleStandIn = Lifecycle & {
  emitState: (state: LifecycleState) => void;
};

export const createLifecycleStandIn = (): LifecycleStandIn => {
  const listeners = new Set<(state: LifecycleState) => void>();
  return {
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitState: state => listeners.forEach(listener => listener(state)),
  };
};
