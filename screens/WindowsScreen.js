import { useTranslation } from 'react-i18next';

import { StackScreen } from '../components/common/Screen';
import { WindowsEditor } from '../components/settings/WindowsEditor';

export function WindowsScreen() {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('windows.title')}>
      <WindowsEditor />
    </StackScreen>
  );
}
