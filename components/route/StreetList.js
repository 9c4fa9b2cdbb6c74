import { useTranslation } from 'react-i18next';

import { TURN_ICONS } from '../../constants/icons';
import { useFormatter } from '../../hooks/useFormatter';
import { joinLabel } from '../../locales/formatter';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Section } from '../common/Section';
import { Row } from '../common/Stack';

/** The route's streets in order, each with the turn into it and its length. */
export function StreetList({ streetRanges }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Section title={t('detail.streetsTitle')}>
      <Card>
        {streetRanges.map(({ name, wayType, turnDirection, startM, endM }, index) => {
          const title = name ?? t(`detail.wayType.${wayType}`);
          const length = formatter.formatShortDistance(endM - startM);
          const turn = turnDirection && t(`walk.turn.${turnDirection}`);
          const defaultIcon = { name: index === 0 ? 'radio-button-on' : 'arrow-up' };
          return (
            <Row key={index} accessible aria-label={joinLabel(turn, title, length)} gap={12}>
              <Icon {...(TURN_ICONS[turnDirection] ?? defaultIcon)} size={16} tone="accent" />
              <AppText style={{ flex: 1 }}>{title}</AppText>
              <AppText variant="caption" tone="textSecondary">
                {length}
              </AppText>
            </Row>
          );
        })}
      </Card>
    </Section>
  );
}
