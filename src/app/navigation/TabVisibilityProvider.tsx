import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { IsHiddenContext } from '../../features/data/IsHiddenContext';

type TabVisibilityProviderProps = { children: ReactNode };

/** The selected tab counts as visible even under a form, because saving the form uncovers it. */
export const TabVisibilityProvider = ({
  children,
}: TabVisibilityProviderProps): ReactNode => {
  const navigation = useNavigation();
  const { key } = useRoute();
  const isHidden = useCallback(() => {
    const state = navigation.getState();
    return state?.routes[state.index]?.key !== key;
  }, [navigation, key]);
  return <IsHiddenContext value={isHidden}>{children}</IsHiddenContext>;
};
