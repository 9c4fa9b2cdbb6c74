import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { WindowSheet } from './WindowSheet';
import { useFormatter } from '../../hooks/useFormatter';
import { selectIsPlus } from '../../store/entitlement/selectors';
import { selectWindows } from '../../store/settings/selectors';
import { AppText } from '../common/AppText';
import { ListGroup, ListRow } from '../common/List';
import { LockedRow } from '../common/LockedRow';
import { ScrollContent } from '../common/Screen';
import { Section } from '../common/Section';

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];
const DEFAULT_WINDOW = { weekday: null, start: '07:00', end: '08:00', isEnabled: true };

/** The shared window and the weekday windows, with the sheet that edits one. */
export function WindowsEditor() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isPlus = useSelector(selectIsPlus);
  const windows = useSelector(selectWindows);
  // With no window yet, setting one is the only thing to do here, so its sheet starts open.
  const [editedWindow, setEditedWindow] = useState(windows.length === 0 ? DEFAULT_WINDOW : null);
  const findWindow = (weekday) => windows.find((other) => other.weekday === weekday);

  function getRowProps(weekday) {
    const outdoorWindow = findWindow(weekday) ?? findWindow(null);
    const onPress = () => setEditedWindow({ ...DEFAULT_WINDOW, ...outdoorWindow, weekday });
    if (!outdoorWindow) return { value: t('settings.notSet'), onPress };
    const value = outdoorWindow.isEnabled
      ? formatter.formatWindow(outdoorWindow)
      : t('windows.off');
    return { value, onPress };
  }

  return (
    <>
      <ScrollContent>
        <AppText tone="textSecondary">{t('windows.intro')}</AppText>
        <ListGroup>
          <ListRow icon="time-outline" title={t('windows.everyDay')} {...getRowProps(null)} />
        </ListGroup>
        {!isPlus && <LockedRow label={t('windows.locked')} feature="weekdayWindows" />}
        {isPlus && windows.length > 0 && (
          <Section title={t('windows.byDay')}>
            <ListGroup>
              {WEEKDAYS_FROM_MONDAY.map((weekday) => (
                <ListRow
                  key={weekday}
                  title={t(`windows.weekday.${weekday}`)}
                  subtitle={findWindow(weekday) && t('windows.overridden')}
                  {...getRowProps(weekday)}
                />
              ))}
            </ListGroup>
          </Section>
        )}
      </ScrollContent>
      {editedWindow && (
        <WindowSheet
          initialWindow={editedWindow}
          isStored={Boolean(findWindow(editedWindow.weekday))}
          hasSharedWindow={Boolean(findWindow(null))}
          onClose={() => setEditedWindow(null)}
        />
      )}
    </>
  );
}
