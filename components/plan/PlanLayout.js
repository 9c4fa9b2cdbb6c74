import { useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';

import { PlanSheetLayout } from './PlanSheetLayout';
import { PlanWideLayout } from './PlanWideLayout';
import { usePlanView } from '../../hooks/usePlanView';
import { selectCanUseWideLayout } from '../../store/entitlement/selectors';

const MIN_WIDE_LAYOUT_WIDTH = 700;

/** Shows the view of `query` in the layout for the device, the tier and the window width. */
export function PlanLayout({ query }) {
  const view = usePlanView(query);
  const { width } = useWindowDimensions();
  const isWide = useSelector(selectCanUseWideLayout) && width >= MIN_WIDE_LAYOUT_WIDTH;
  return isWide ? <PlanWideLayout view={view} /> : <PlanSheetLayout view={view} />;
}
