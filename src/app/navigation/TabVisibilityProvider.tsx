import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { IsHiddenContext } from '../../features/data/IsHiddenContext';

type TabVisibilityProviderProps = { children: ReactNode };

/** The selected tab counts as visible under one screen, because saving that form uncovers it. */
export const TabVisibilityProvider = ({
  children,
}: TabVisibilityProviderProps): ReactNode => {
  const navigation = useNavigation();
  const { key } = useRoute();
  const isHidden = useCallback(() => {
    const state = navigation.getState();
    const coveringScreenCount = navigation.getParent()?.getState().index ?? 0;
    return state?.routes[state.index]?.key !== key || coveringScreenCount > 1;
  }, [navigation, key]);
  return <IsHiddenContext value={isHidden}>{children}</IsHiddenContext>;
};
