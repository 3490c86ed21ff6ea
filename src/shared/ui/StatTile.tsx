import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADII } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';
import { AppText } from './AppText';

type StatTileProps = { label: string; value: string };

/** Grows to share a WrapRow with its siblings. */
export const StatTile = ({ label, value }: StatTileProps): ReactNode => (
  <View
    accessible
    role="group"
    aria-label={`${label}: ${value}`}
    style={useStyles().tile}
  >
    <AppText variant="heading" color="accentText" align="center">
      {value}
    </AppText>
    <AppText variant="caption" color="muted" align="center">
      {label}
    </AppText>
  </View>
);

const useStyles = createStyleHook(colors => ({
  tile: {
    flexGrow: 1,
    minWidth: '22%',
    maxWidth: '100%',
    padding: 8,
    borderRadius: RADII.tile,
    backgroundColor: colors.accentTint,
  },
}));
