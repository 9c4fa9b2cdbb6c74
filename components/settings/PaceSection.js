import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { PaceSheet } from './PaceSheet';
import { toPaceFields, toPaceS } from '../../domain/pace';
import { selectSettings } from '../../store/settings/slice';
import { ListGroup, ListRow } from '../common/List';
import { Section } from '../common/Section';

const ICON_BY_MODE = { walk: 'walk-outline', jog: 'stopwatch-outline' };

export function PaceSection() {
  const { t } = useTranslation();
  const { units, speedMpsByMode } = useSelector(selectSettings);
  const [editedMode, setEditedMode] = useState(null);

  function formatPace(mode) {
    const time = t('pace.time', toPaceFields(toPaceS(speedMpsByMode[mode], units)));
    return t(`pace.value.${units}`, { time });
  }

  return (
    <Section title={t('pace.title')}>
      <ListGroup>
        {Object.entries(ICON_BY_MODE).map(([mode, icon]) => (
          <ListRow
            key={mode}
            icon={icon}
            title={t(`pace.mode.${mode}`)}
            value={formatPace(mode)}
            onPress={() => setEditedMode(mode)}
          />
        ))}
      </ListGroup>
      {editedMode && <PaceSheet mode={editedMode} onClose={() => setEditedMode(null)} />}
    </Section>
  );
}
