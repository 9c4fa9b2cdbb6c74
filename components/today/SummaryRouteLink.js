import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { usePlusAction } from '../../hooks/usePlusAction';
import { joinLabel } from '../../locales/formatter';
import { formatRouteSize, formatRouteTitle } from '../../locales/routeText';
import { confirmCarriedOverPlace } from '../../store/plan/thunks';
import { toStoredRoute } from '../../store/resources/cacheSchemas';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column } from '../common/Stack';
import { Touchable } from '../common/Touchable';
import { RouteThumbnail } from '../plan/RouteThumbnail';

/** Opens a plan view's selected route for that view's start. */
export function SummaryRouteLink({ view: { place, startMs, selectedRoute: route } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { runAction } = usePlusAction();
  const overline = t(route.isBestChoice ? 'today.bestRoute' : 'today.otherRoute');
  const title = formatRouteTitle(route);
  const size = formatRouteSize(route, formatter);

  function openRoute() {
    runAction(() => confirmCarriedOverPlace(place.id));
    const query = { place, startMs, routeId: route.id, storedRoute: toStoredRoute(route) };
    navigation.navigate('RouteDetail', { query });
  }

  return (
    <Touchable
      role="link"
      aria-label={joinLabel(overline, title, size)}
      onPress={openRoute}
      style={styles.route}
    >
      <RouteThumbnail polyline={route.polyline} />
      <Column isFlexible>
        <AppText variant="caption" tone="textSecondary">
          {overline}
        </AppText>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" tone="textSecondary">
          {size}
        </AppText>
      </Column>
      <Icon name="chevron-forward" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  route: { flexDirection: 'row', alignItems: 'center', gap: 22, paddingLeft: 8 },
});
