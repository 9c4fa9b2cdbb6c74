import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../components/common/List';
import { TabScreen } from '../components/common/Screen';
import { Section } from '../components/common/Section';
import { AqiAlertsRow } from '../components/settings/AqiAlertsRow';
import { PaceSection } from '../components/settings/PaceSection';
import { PermissionToggleRow } from '../components/settings/PermissionToggleRow';
import { SensitiveGroupRow } from '../components/settings/SensitiveGroupRow';
import { SubscriptionSection } from '../components/settings/SubscriptionSection';
import { TargetAqiRow } from '../components/settings/TargetAqiRow';
import { UnitsSection } from '../components/settings/UnitsSection';
import { WindowsRow } from '../components/settings/WindowsRow';

const ICON_BY_ARTICLE = {
  estimates: 'information-circle-outline',
  privacy: 'shield-checkmark-outline',
  terms: 'document-text-outline',
};

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();

  return (
    <TabScreen title={t('tabs.Settings')}>
      <Section title={t('settings.planning')}>
        <ListGroup>
          <WindowsRow />
          <AqiAlertsRow />
          <SensitiveGroupRow />
          <TargetAqiRow />
        </ListGroup>
      </Section>
      <PaceSection />
      <UnitsSection />
      <Section title={t('settings.connections')}>
        <ListGroup>
          <PermissionToggleRow settingName="healthEnabled" />
          <PermissionToggleRow settingName="calendarEnabled" />
          <PermissionToggleRow settingName="isWatchPaired" />
        </ListGroup>
      </Section>
      <SubscriptionSection />
      <Section title={t('settings.about')}>
        <ListGroup>
          {Object.entries(ICON_BY_ARTICLE).map(([topic, icon]) => (
            <ListRow
              key={topic}
              icon={icon}
              title={t(`articles.${topic}.title`)}
              onPress={() => navigation.navigate('Article', { topic })}
            />
          ))}
        </ListGroup>
      </Section>
    </TabScreen>
  );
}
