import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import type { LocalDate } from '../../shared/dates/localDate';
import { updateCostSelection } from './costPeriodSlice';

/** An anchorDate of null is the current month. */
type CostsTarget =
  | { view: 'month'; anchorDate: LocalDate | null }
  | { view: 'cycle'; cycleId: string };

/** Returns a function that shows `target` on the Costs tab, closing any stack screens above the tabs. */
export const useOpenCosts = (): ((target: CostsTarget) => void) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return target => {
    dispatch(updateCostSelection(target));
    navigation.navigate('Tabs', { screen: 'Costs' }, { pop: true });
  };
};
