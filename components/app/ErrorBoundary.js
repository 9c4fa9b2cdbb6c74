import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { restartApp } from '../../store/device/thunks';
import { Button } from '../common/Button';
import { Hero } from '../common/Hero';
import { ScreenFrame, ScrollContent } from '../common/Screen';

function CrashNotice() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <ScreenFrame
      footer={<Button label={t('app.restart')} onPress={() => dispatch(restartApp())} />}
    >
      <ScrollContent isCentered>
        <Hero
          icon="alert-circle-outline"
          title={t('app.crashTitle')}
          message={t('app.crashMessage')}
        />
      </ScrollContent>
    </ScreenFrame>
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
