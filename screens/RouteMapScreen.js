import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../components/common/Button';
import { StackScreen } from '../components/common/Screen';
import { Column } from '../components/common/Stack';
import { UserMarker } from '../components/map/MapOverlays';
import { RouteOverlayMap } from '../components/route/RouteOverlayMap';
import { useCurrentLocation } from '../hooks/useCurrentLocation';
import { usePlanView, useRouteAnalysis } from '../hooks/usePlanView';
import { useUserPosition } from '../hooks/useUserPosition';
import { formatRouteTitle } from '../locales/routeText';
import { getBoundingCorners } from '../utils/geo';

const FOLLOW_RADIUS_M = 250;
const MAX_ARROW_COUNT = { wholeRoute: 10, following: 60 };

/** The route on a full-screen map with the user's position. `query` is Route Detail's. */
export function RouteMapScreen({ route: { params } }) {
  const { t } = useTranslation();
  const view = usePlanView(params.query);
  const analysis = useRouteAnalysis(view);
  const sample = useUserPosition();
  // The position at which following began, or null while the whole route is framed.
  const [followStart, setFollowStart] = useState(null);
  const [locateUser, isLocating] = useCurrentLocation({ onPosition: setFollowStart });
  const isFollowing = followStart !== null;
  const position = sample ?? followStart;
  const points = useMemo(
    () => (isFollowing ? getBoundingCorners(position, FOLLOW_RADIUS_M) : null),
    [isFollowing, position],
  );

  return (
    <StackScreen title={formatRouteTitle(view.selectedRoute)} isModal>
      <Column isFlexible>
        <RouteOverlayMap
          analysis={analysis}
          points={points}
          maxArrowCount={isFollowing ? MAX_ARROW_COUNT.following : MAX_ARROW_COUNT.wholeRoute}
          scrollEnabled={!isFollowing}
          zoomEnabled={!isFollowing}
          {...(position && { showsUserLocation: false })}
        >
          {position && <UserMarker position={position} courseDeg={sample?.courseDeg ?? null} />}
        </RouteOverlayMap>
        <View style={styles.button}>
          <Button
            icon={isFollowing ? 'scan-outline' : 'locate'}
            label={t(isFollowing ? 'detail.showWholeRoute' : 'detail.followUser')}
            isBusy={isLocating}
            onPress={isFollowing ? () => setFollowStart(null) : locateUser}
          />
        </View>
      </Column>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', bottom: 32, alignSelf: 'center' },
});
