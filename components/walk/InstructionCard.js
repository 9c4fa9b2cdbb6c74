import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TURN_ICONS } from '../../constants/icons';
import { CARD_RADIUS, GUTTER } from '../../constants/layout';
import { getDirectionNotice, getNextInstruction } from '../../domain/walkInstructions';
import { useFormatter } from '../../hooks/useFormatter';
import { useStyles } from '../../hooks/useTheme';
import { formatInstruction } from '../../locales/walkText';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';

const ICON_BY_INSTRUCTION = {
  depart: 'compass-outline',
  goToStart: 'locate',
  offRoute: 'warning',
  start: 'arrow-undo',
  finish: 'flag',
  arrived: 'flag',
};

export function InstructionCard({ walk: { progress, route } }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const formatter = useFormatter();
  const instruction = getNextInstruction(progress, route);
  const directionNotice = getDirectionNotice(progress, route);
  const { type, turnDirection, distanceM } = instruction;
  const iconProps =
    type === 'turn' ? TURN_ICONS[turnDirection] : { name: ICON_BY_INSTRUCTION[type] };
  return (
    <Row accessible gap={16} style={styles.card}>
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
        {directionNotice && (
          <AppText variant="caption" tone="onAccent">
            {t(`walk.directionNotice.${directionNotice}`)}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: {
      minHeight: 106,
      padding: GUTTER,
      borderRadius: CARD_RADIUS,
      backgroundColor: colors.accent,
    },
  });
