import { useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';

import { PlanAqiLayout } from './PlanAqiLayout';
import { PlanSheetLayout } from './PlanSheetLayout';
import { PlanWideLayout } from './PlanWideLayout';
import { usePlanView } from '../../hooks/usePlanView';
import { selectCanUseWideLayout } from '../../store/entitlement/selectors';

const MIN_WIDE_LAYOUT_WIDTH = 700;

/** Shows the view of `query` in the layout for its coverage, the device, the tier and the width. */
export function PlanLayout({ query }) {
  const view = usePlanView(query);
  const { width } = useWindowDimensions();
  const isWide = useSelector(selectCanUseWideLayout) && width >= MIN_WIDE_LAYOUT_WIDTH;
  if (view.notFound?.reason === 'no-coverage') return <PlanAqiLayout view={view} />;
  return isWide ? <PlanWideLayout view={view} /> : <PlanSheetLayout view={view} />;
}
