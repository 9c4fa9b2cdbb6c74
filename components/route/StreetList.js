import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TURN_ICONS } from '../../constants/icons';
import { useFormatter } from '../../hooks/useFormatter';
import { joinLabel } from '../../locales/formatter';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Section } from '../common/Section';
import { Row } from '../common/Stack';

const COLLAPSED_ROW_COUNT = 12;

/** The route's streets in order, each with the turn into it and its length. */
export function StreetList({ streetRanges }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRanges = isExpanded ? streetRanges : streetRanges.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Section title={t('detail.streetsTitle')}>
      <Card>
        {visibleRanges.map(({ name, wayType, turnDirection, startM, endM }, index) => {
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
        {visibleRanges.length < streetRanges.length && (
          <Button
            variant="plain"
            label={t('detail.showAllStreets')}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
    </Section>
  );
}
