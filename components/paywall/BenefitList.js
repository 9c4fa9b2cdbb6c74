import { useTranslation } from 'react-i18next';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row } from '../common/Stack';

const ICON_BY_BENEFIT = {
  places: 'bookmark-outline',
  routes: 'map-outline',
  windows: 'options-outline',
  schedule: 'calendar-outline',
  walk: 'watch-outline',
  devices: 'tablet-landscape-outline',
};

export function BenefitList() {
  const { t } = useTranslation();
  return (
    <Card>
      {Object.entries(ICON_BY_BENEFIT).map(([benefit, icon]) => (
        <Row key={benefit} gap={12}>
          <Icon name={icon} size={18} tone="accent" />
          <AppText style={{ flex: 1 }}>{t(`paywall.benefit.${benefit}`)}</AppText>
        </Row>
      ))}
    </Card>
  );
}
