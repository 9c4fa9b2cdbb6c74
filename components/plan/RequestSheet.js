import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TargetEditor } from './TargetEditor';
import { usePlanActions } from '../../hooks/usePlanActions';
import { Button, IconButton } from '../common/Button';
import { ListGroup, ListRow, ToggleRow } from '../common/List';
import { ModalSheet } from '../common/ModalSheet';
import { SegmentedControl } from '../common/SegmentedControl';
import { Column } from '../common/Stack';

export function RequestSheet({ request, onClose }) {
  const { t } = useTranslation();
  const { changeRequest, openPicker } = usePlanActions();
  const [draft, setDraft] = useState(request);
  const draftWithoutDestination = omit(draft, 'destination');

  function applyDraft() {
    onClose();
    if (!isEqual(draft, request)) changeRequest(draft);
  }

  function pickDestination() {
    applyDraft();
    openPicker('destination');
  }

  return (
    <ModalSheet
      title={t('request.title')}
      onClose={onClose}
      footer={<Button label={t('request.apply')} onPress={applyDraft} />}
    >
      <Column gap={10}>
        <SegmentedControl
          label={t('request.activity')}
          options={['walk', 'jog'].map((value) => ({ value, label: t(`request.mode.${value}`) }))}
          value={draft.mode}
          onChange={(mode) => setDraft({ ...draft, mode })}
        />
        <SegmentedControl
          label={t('request.shape')}
          options={[
            { value: true, label: t('request.loop') },
            { value: false, label: t('request.pointToPoint') },
          ]}
          value={draft.loop}
          onChange={(loop) => setDraft({ ...(loop ? draftWithoutDestination : draft), loop })}
        />
        {!draft.destination && <TargetEditor request={draft} onChange={setDraft} />}
        <ListGroup>
          {!draft.loop && (
            <ListRow
              icon="flag-outline"
              title={t('request.destination')}
              subtitle={draft.destination?.name ?? t('request.anyDestination')}
              onPress={pickDestination}
              control={
                draft.destination && (
                  <IconButton
                    label={t('request.clearDestination')}
                    icon="close-circle-outline"
                    onPress={() => setDraft(draftWithoutDestination)}
                  />
                )
              }
            />
          )}
          <ToggleRow
            icon="trending-up"
            title={t('request.avoidStairs')}
            isOn={draft.avoidStairs}
            onChange={(avoidStairs) => setDraft({ ...draft, avoidStairs })}
          />
        </ListGroup>
      </Column>
    </ModalSheet>
  );
}
