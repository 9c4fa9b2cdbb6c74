import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { WalkStats } from './WalkStats';
import { TURN_ICONS } from '../../constants/icons';
import { CARD_RADIUS, GUTTER } from '../../constants/layout';
import { getNextInstruction } from '../../domain/walkProgress';
import { useFormatter } from '../../hooks/useFormatter';
import { useStyles, useTheme } from '../../hooks/useTheme';
import { formatInstruction } from '../../locales/walkText';
import { endGuidedWalk } from '../../store/guidedWalk/thunks';
import { slicePath } from '../../utils/polyline';
import { AqiHeadline } from '../aqi/AqiHeadline';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { createCardStyle } from '../common/Card';
import { Icon } from '../common/Icon';
import { ScrollContent, StackScreen } from '../common/Screen';
import { Column, Row } from '../common/Stack';
import { FittedMap } from '../map/FittedMap';
import { EndpointMarkers, RouteLine } from '../map/MapOverlays';

const ICON_BY_INSTRUCTION = {
  goToStart: 'locate',
  offRoute: 'warning',
  finish: 'flag',
  arrived: 'flag',
};

function InstructionCard({ instruction }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { type, turnDirection, distanceM } = instruction;
  const iconProps =
    type === 'turn' ? TURN_ICONS[turnDirection] : { name: ICON_BY_INSTRUCTION[type] };
  return (
    <Row accessible gap={16} style={styles.instruction}>
      <Icon {...iconProps} size={36} tone="onAccent" />
      <Column isFlexible>
        {distanceM !== undefined && (
          <AppText variant="label" tone="onAccent">
            {t('walk.inDistance', { distance: formatter.formatShortDistance(distanceM) })}
          </AppText>
        )}
        <AppText variant="title" tone="onAccent" accessibilityLiveRegion="polite">
          {formatInstruction(instruction)}
        </AppText>
      </Column>
    </Row>
  );
}

export function ActiveWalk({ walk }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { path } = walk;
  const { offsetM } = walk.progress;
  const remainingPolyline = useMemo(() => slicePath(path, offsetM, path.lengthM), [offsetM, path]);
  return (
    <StackScreen
      title={walk.title}
      canGoBack={false}
      footer={
        <Button icon="stop" label={t('walk.endWalk')} onPress={() => dispatch(endGuidedWalk())} />
      }
    >
      <ScrollContent style={styles.content}>
        <InstructionCard instruction={getNextInstruction(walk)} />
        <View style={styles.map}>
          <FittedMap label={t('walk.mapLabel')} points={path.polyline}>
            <RouteLine polyline={path.polyline} color={colors.inactive} width={4} zIndex={1} />
            <RouteLine polyline={remainingPolyline} color={colors.accent} width={5} zIndex={2} />
            <EndpointMarkers polyline={path.polyline} />
          </FittedMap>
        </View>
        <WalkStats walk={walk} />
        <AqiHeadline estAqi={walk.frozenAqi} overline={t('walk.frozenAqi')} />
      </ScrollContent>
    </StackScreen>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    content: { gap: 12, paddingBottom: 4 },
    instruction: {
      minHeight: 106,
      padding: GUTTER,
      borderRadius: CARD_RADIUS,
      backgroundColor: colors.accent,
    },
    map: { ...createCardStyle(colors), flex: 1, minHeight: 180, overflow: 'hidden' },
  });
