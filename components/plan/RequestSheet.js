import { useIsFocused } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestSheetOptions } from './RequestSheetOptions';
import { TargetEditor } from './TargetEditor';
import { removeDestination } from '../../domain/routeRequest';
import { usePlanActions } from '../../hooks/usePlanActions';
import { useRequestDraft } from '../../hooks/useRequestDraft';
import { formatPlaceName } from '../../locales/placeText';
import { Button } from '../common/Button';
import { FieldHint } from '../common/FieldHint';
import { ModalSheet } from '../common/ModalSheet';
import { SegmentedControl } from '../common/SegmentedControl';
import { Column } from '../common/Stack';

/** Route options. Nothing changes until "Show routes" is pressed or a destination is picked. */
export function RequestSheet({ place, onClose }) {
  const { t } = useTranslation();
  const { changeRequest, openPicker } = usePlanActions();
  const { lastRequest } = place;
  const draft = useRequestDraft(lastRequest);
  const { request, setOptions } = draft;

  // The sheet hides behind the destination picker, and returns with its draft if none is picked.
  const isFocused = useIsFocused();
  const [requestBeforePicker, setRequestBeforePicker] = useState(null);
  const hasPickedDestination = requestBeforePicker !== null && requestBeforePicker !== lastRequest;
  useEffect(() => {
    if (hasPickedDestination) onClose();
  }, [hasPickedDestination, onClose]);

  function pickDestination() {
    setRequestBeforePicker(lastRequest);
    openPicker('destination', { request });
  }

  function applyRequest(nextRequest) {
    onClose();
    if (!isEqual(nextRequest, lastRequest)) changeRequest(nextRequest);
  }

  if (!isFocused || hasPickedDestination) return null;
  const isInvalid = draft.targetError !== null;
  const footer = (
    <>
      {lastRequest.isReversed && !request.isReversed && (
        <FieldHint hint={t('request.startNote', { name: formatPlaceName(place) })} />
      )}
      <Button
        label={t('request.apply')}
        isDisabled={isInvalid}
        onPress={() => applyRequest(request)}
      />
      {request.variationIndex > 0 && !request.destination && (
        <Button
          variant="plain"
          label={t('request.firstRoutes')}
          isDisabled={isInvalid}
          onPress={() => applyRequest({ ...request, variationIndex: 0 })}
        />
      )}
    </>
  );
  return (
    <ModalSheet
      title={t('request.title')}
      hasUnsavedInput={isInvalid || !isEqual(request, lastRequest)}
      onClose={onClose}
      footer={footer}
    >
      <Column gap={10}>
        <SegmentedControl
          label={t('request.activity')}
          options={['walk', 'jog'].map((value) => ({ value, label: t(`request.mode.${value}`) }))}
          value={request.mode}
          onChange={(mode) => setOptions({ ...request, mode })}
        />
        {!request.destination && <TargetEditor draft={draft} />}
        <SegmentedControl
          label={t('request.shape')}
          options={[
            { value: true, label: t('request.loop') },
            { value: false, label: t('request.pointToPoint') },
          ]}
          value={request.loop}
          onChange={(loop) =>
            setOptions({ ...(loop ? removeDestination(request) : request), loop })
          }
        />
        <RequestSheetOptions
          request={request}
          onChange={setOptions}
          onPickDestination={pickDestination}
        />
      </Column>
    </ModalSheet>
  );
}
