import type { LucideIcon } from 'lucide-react-native';
import Bandage from 'lucide-react-native/icons/bandage';
import Pill from 'lucide-react-native/icons/pill';
import PillBottle from 'lucide-react-native/icons/pill-bottle';
import Syringe from 'lucide-react-native/icons/syringe';
import Tablets from 'lucide-react-native/icons/tablets';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MedicationRoute } from '../../domain/records/medication';
import { RADII } from '../../shared/theme/metrics';
import { useColors } from '../../shared/theme/theme';
import { Icon } from '../../shared/ui/Icon';

export const ROUTE_ICONS: Record<MedicationRoute, LucideIcon> = {
  oral: Pill,
  injection: Syringe,
  patch: Bandage,
  vaginal: Tablets,
  other: PillBottle,
};

/** Indexes into the theme's `series` and `seriesTints`. */
export const ROUTE_COLOR_INDEXES = {
  oral: 0,
  injection: 1,
  vaginal: 2,
  patch: 3,
  other: 4,
} as const;

type MedicationBadgeProps = { route: MedicationRoute };

export const MedicationBadge = ({ route }: MedicationBadgeProps): ReactNode => {
  const backgroundColor = useColors().seriesTints[ROUTE_COLOR_INDEXES[route]];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Icon icon={ROUTE_ICONS[route]} color="ink" size={22} />
    </View>
  );
};

const styles = StyleSheet.create({
  badge: { padding: 8, borderRadius: RADII.badge },
});
