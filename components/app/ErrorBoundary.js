import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { restartApp } from '../../store/device/thunks';
import { Button } from '../common/Button';
import { NoticeScreen } from '../common/NoticeScreen';

function CrashNotice() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <NoticeScreen
      icon="alert-circle-outline"
      title={t('app.crashTitle')}
      message={t('app.crashMessage')}

      footer={<Button label={t('app.restart')} onPress={() => dispatch(restartApp())} />}
    />
  );
}

/** Replaces its children with an offer to restart when one of them throws while rendering. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? <CrashNotice /> : this.props.children;
  }
}
