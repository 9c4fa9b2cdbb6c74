import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { SECOND_MS } from '../../constants/time';
import { findTrackingError } from '../../store/guidedWalk/thunks';
import { Banner } from '../common/Banner';

// expo-location has no event for a change of the location settings.
const POLL_INTERVAL_MS = 5 * SECOND_MS;

/** Says why the walk is not advancing, and otherwise renders nothing. */
export function TrackingNotice({ hasAccuratePosition }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [trackingError, setTrackingError] = useState(null);

  useEffect(() => {
    const timer = setInterval(
      () => dispatch(findTrackingError()).then(setTrackingError),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [dispatch]);

  if (trackingError) return <Banner message={t(`errors.${trackingError}`)} />;
  return hasAccuratePosition ? null : (
    <Banner icon="locate" message={t('walk.waitingForPosition')} />
  );
}
