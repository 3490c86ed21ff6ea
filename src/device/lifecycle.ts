import { AppState } from 'react-native';
import type { Lifecycle } from '../services/services';

export const lifecycle: Lifecycle = {
  subscribe: listener => {
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'unknown' && state !== 'extension') listener(state);
    });
    return () => subscription.remove();
  },
};
