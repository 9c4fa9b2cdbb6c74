import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { isWindowValid, moveWindowStart } from '../../domain/windows';
import { usePlusAction } from '../../hooks/usePlusAction';
import { saveWindow } from '../../store/settings/thunks';
import { windowRemoved } from '../../store/settings/windowsSlice';
import { getClockTime, toReferenceTimeMs } from '../../utils/time';
import { showSuccessToast } from '../../utils/toast';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { DateTimeRow } from '../common/DateTimeRow';
import { ListGroup, ToggleRow } from '../common/List';
import { ModalSheet } from '../common/ModalSheet';

/** Edits `{ weekday, start, end, isEnabled }`. `isStored` offers to remove it. */
export function WindowSheet({ initialWindow, isStored, hasSharedWindow, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { runAction } = usePlusAction();
  const [draft, setDraft] = useState(initialWindow);
  const [hasChosenEnd, setHasChosenEnd] = useState(false);
  const isShared = draft.weekday === null;
  const canUseSharedWindow = !isShared && hasSharedWindow;
  const isValid = isWindowValid(draft);

  // The end follows the start only until the user has chosen one. It is derived from
  // `initialWindow`, because a wheel picker reports each time that it passes.
  function changeStart(timeMs) {
    const start = getClockTime(timeMs);
    const { end } = hasChosenEnd ? draft : moveWindowStart(initialWindow, start);
    setDraft({ ...draft, start, end });
  }

  function changeEnd(timeMs) {
    setHasChosenEnd(true);
    setDraft({ ...draft, end: getClockTime(timeMs) });
  }

  async function saveDraft() {
    onClose();
    if (await runAction(() => saveWindow(draft))) showSuccessToast(t('windows.saved'));
  }

  function removeWindow() {
    onClose();
    dispatch(windowRemoved(draft.weekday));
  }

  return (
    <ModalSheet
      title={t(isShared ? 'windows.everyDay' : `windows.weekday.${draft.weekday}`)}
      hasUnsavedInput={draft !== initialWindow}
      onClose={onClose}
      footer={
        <>
          <Button label={t('common.save')} isDisabled={!isValid} onPress={saveDraft} />
          {isStored && (
            <Button
              variant="plain"
              label={t(canUseSharedWindow ? 'windows.useShared' : 'windows.remove')}
              onPress={removeWindow}
            />
          )}
        </>
      }
    >
      <ListGroup>
        {!isShared && (
          <ToggleRow
            title={t('windows.goOut')}
            isOn={draft.isEnabled}
            // Invalid times are dropped, because a day that is off has no rows to correct them.
            onChange={(isEnabled) => setDraft({ ...(isValid ? draft : initialWindow), isEnabled })}
          />
        )}
        {draft.isEnabled && (
          <DateTimeRow
            title={t('windows.start')}
            mode="time"
            timeMs={toReferenceTimeMs(draft.start)}
            onChange={changeStart}
          />
        )}
        {draft.isEnabled && (
          <DateTimeRow
            title={t('windows.end')}
            mode="time"
            timeMs={toReferenceTimeMs(draft.end)}
            onChange={changeEnd}
          />
        )}
      </ListGroup>
      {!isValid && <Banner icon="alert-circle" message={t('errors.emptyWindow')} />}
      {draft.isEnabled && draft.end < draft.start && (
        <AppText tone="textSecondary">{t('windows.endsNextDay')}</AppText>
      )}
    </ModalSheet>
  );
}
