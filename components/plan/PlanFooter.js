import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { usePlanActions } from '../../hooks/usePlanActions';
import { openLink } from '../../store/device/thunks';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';

const LEGEND_ITEMS = [
  { icon: 'star', tone: 'accent', labelKey: 'hours.cleaner' },
  { icon: 'arrow-down-circle', tone: 'textSecondary', labelKey: 'hours.cleanerNotAdvised' },
  { icon: 'remove', tone: 'accent', labelKey: 'hours.inWindow' },
  { icon: 'moon', tone: 'textSecondary', labelKey: 'hours.dark' },
];

/** The strip's legend, the data credits and the estimate notice. */
export function PlanFooter({ freshness: { attribution, isUpdating }, hasMapCredit = true }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { refreshPlan } = usePlanActions();
  const dispatch = useDispatch();
  // Some data licences ask for a link beside the data.
  const sourceUrl = attribution?.match(/https:\/\/\S*[\w/]/)?.[0];
  const notices = [
    attribution && t('plan.aqiCredit', { attribution }),
    hasMapCredit && t('plan.mapCredit'),
    t('plan.estimateNotice'),
  ].filter(Boolean);
  return (
    <Column gap={4} align="center" style={{ marginTop: 6 }}>
      <Row gap={4} justify="center" canWrap style={{ columnGap: 14 }}>
        {LEGEND_ITEMS.map(({ icon, tone, labelKey }) => (
          <Row key={icon} gap={4}>
            <Icon name={icon} size={12} tone={tone} />
            <AppText variant="footnote">{t(labelKey)}</AppText>
          </Row>
        ))}
      </Row>
      <Row gap={8} justify="center" canWrap>
        <Button
          variant="plain"
          label={t('common.refresh')}
          isBusy={isUpdating}
          onPress={refreshPlan}
        />
        <Button
          variant="plain"
          label={t('articles.estimates.title')}
          onPress={() => navigation.navigate('Article', { topic: 'estimates' })}
        />
        {sourceUrl && (
          <Button
            variant="plain"
            label={t('freshness.source')}
            onPress={() => dispatch(openLink(sourceUrl))}
          />
        )}
      </Row>
      {notices.map((notice) => (
        <AppText key={notice} variant="footnote" tone="textSecondary" isCentered>
          {notice}
        </AppText>
      ))}
    </Column>
  );
}
