import partition from 'lodash/partition';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { NoPlaceCard } from './NoPlaceCard';
import { GUTTER } from '../../constants/layout';
import { usePlanActions } from '../../hooks/usePlanActions';
import { selectPlaceViews } from '../../store/places/selectors';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ListGroup, ListRow } from '../common/List';
import { LockedRow } from '../common/LockedRow';
import { Section } from '../common/Section';
import { Column, Row } from '../common/Stack';
import { FittedMap } from '../map/FittedMap';
import { StartMarker } from '../map/MapOverlays';

function CurrentPlaceCard({ place, isActive }) {
  const { t } = useTranslation();
  const { openPicker } = usePlanActions();
  const points = useMemo(() => [[place.lat, place.lon]], [place.lat, place.lon]);
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.map}>
        <FittedMap points={points}>
          <StartMarker position={place} />
        </FittedMap>
      </View>
      <Row gap={12}>
        <Column isFlexible>
          <AppText variant="heading">{place.name}</AppText>
          <AppText variant="caption" tone="textSecondary">
            {t(isActive ? 'places.status.active' : 'places.status.carriedOver')}
          </AppText>
        </Column>
        <Button
          variant="secondary"
          label={t('places.replace')}
          onPress={() => openPicker('replace')}
        />
      </Row>
      <AppText variant="caption" tone="textSecondary">
        {t('places.starterNote')}
      </AppText>
    </Card>
  );
}

/** Starter's one place, and any saved places that are left from a lapsed subscription. */
export function StarterPlaces() {
  const { t } = useTranslation();
  const { openPicker, planFromPlace } = usePlanActions();
  const [inactiveViews, [currentView]] = partition(useSelector(selectPlaceViews), {
    status: 'inactive',
  });
  return (
    <>
      {currentView ? <CurrentPlaceCard {...currentView} /> : <NoPlaceCard />}
      <LockedRow
        label={t('places.lockedSaved')}
        feature="savedPlaces"
        onUnlock={() => openPicker('save')}
      />
      {inactiveViews.length > 0 && (
        <Section title={t('places.keptTitle')}>
          <ListGroup>
            {inactiveViews.map(({ place }) => (
              <ListRow
                key={place.id}
                icon="bookmark-outline"
                title={place.name}
                onPress={() => planFromPlace(place)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  map: { height: 170, margin: -GUTTER, marginBottom: 0, pointerEvents: 'none' },
});
