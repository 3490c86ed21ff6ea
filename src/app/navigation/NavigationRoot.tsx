import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useColors, useThemeName } from '../../shared/theme/theme';

type NavigationRootProps = { children: ReactNode };

export const NavigationRoot = ({
  children,
}: NavigationRootProps): ReactNode => {
  const colors = useColors();
  const themeName = useThemeName();
  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: themeName === 'dark',
      colors: {
        primary: colors.accentText,
        background: colors.canvas,
        card: colors.surface,
        text: colors.ink,
        border: colors.well,
        notification: colors.danger,
      },
    }),
    [colors, themeName],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      {children}
    </NavigationContainer>
  );
};
