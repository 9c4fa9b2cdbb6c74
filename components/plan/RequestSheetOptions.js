import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { removeDestination } from '../../domain/routeRequest';
import { formatPlaceName } from '../../locales/placeText';
import { formatPreferences, PREFERENCE_NAMES } from '../../locales/requestText';
import { IconButton } from '../common/Button';
import { ListGroup, ListRow, ToggleRow } from '../common/List';

const ICON_BY_PREFERENCE = {
  avoidStairs: 'accessibility-outline',
  avoidHills: 'trending-up',
  preferLit: 'bulb-outline',
};

/** The rows of Route options: the destination, and the preferences behind "More options". */
export function RequestSheetOptions({ request, onChange, onPickDestination }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { destination } = request;
  return (
    <ListGroup>
      {!request.loop && (
        <ListRow
          icon="flag-outline"
          title={t(request.isReversed ? 'request.reversedDestination' : 'request.destination')}
          subtitle={destination ? formatPlaceName(destination) : t('request.anyDestination')}
          onPress={onPickDestination}
          control={
            destination && (
              <IconButton
                label={t('request.clearDestination')}
                icon="close-circle-outline"
                onPress={() => onChange({ ...removeDestination(request), loop: false })}
              />
            )
          }
        />
      )}
      {isExpanded ? (
        PREFERENCE_NAMES.map((name) => (
          <ToggleRow
            key={name}
            icon={ICON_BY_PREFERENCE[name]}
            title={t(`request.preference.${name}.title`)}
            subtitle={t(`request.preference.${name}.detail`)}
            isOn={request[name]}
            onChange={(isOn) => onChange({ ...request, [name]: isOn })}
          />
        ))
      ) : (
        <ListRow
          icon="options-outline"
          title={t('request.moreOptions')}
          subtitle={formatPreferences(request) || t('request.moreOptionsDetail')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListGroup>
  );
}
