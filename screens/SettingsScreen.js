import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ListGroup, ListRow } from '../components/common/List';
import { TabScreen } from '../components/common/Screen';
import { Section } from '../components/common/Section';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { PermissionToggleRow } from '../components/settings/PermissionToggleRow';
import { SubscriptionSection } from '../components/settings/SubscriptionSection';
import { TargetAqiRow } from '../components/settings/TargetAqiRow';
import { useFormatter } from '../hooks/useFormatter';
import { selectUnits, selectWindows } from '../store/settings/selectors';
import { settingsChanged } from '../store/settings/slice';

const ICON_BY_ARTICLE = {
  estimates: 'information-circle-outline',
  privacy: 'shield-checkmark-outline',
  terms: 'document-text-outline',
};

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const formatter = useFormatter();
  const units = useSelector(selectUnits);
  const windows = useSelector(selectWindows);

  function describeWindows() {
    if (windows.length === 0) return t('settings.notSet');
    if (windows.some(({ weekday }) => weekday !== null)) return t('settings.variesByDay');
    return formatter.formatWindow(windows[0]);
  }

  return (
    <TabScreen title={t('tabs.Settings')}>
      <Section title={t('settings.planning')}>
        <ListGroup>
          <ListRow
            icon="time-outline"
            title={t('windows.title')}
            value={describeWindows()}
            onPress={() => navigation.navigate('Windows')}
          />
          <TargetAqiRow />
        </ListGroup>
      </Section>
      <Section title={t('settings.units')}>
        <SegmentedControl
          label={t('settings.units')}
          options={['metric', 'imperial'].map((value) => ({
            value,
            label: t(`settings.unitName.${value}`),
          }))}
          value={units}
          onChange={(value) => dispatch(settingsChanged({ units: value }))}
        />
      </Section>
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
