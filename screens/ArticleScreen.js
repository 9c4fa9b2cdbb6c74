import { useTranslation } from 'react-i18next';

import { AppText } from '../components/common/AppText';
import { ScrollContent, StackScreen } from '../components/common/Screen';
import { Column } from '../components/common/Stack';
import { AqiScale } from '../components/settings/AqiScale';
import { readPrivacyContact } from '../config/environment';

/** The `topic` parameter is 'estimates', 'privacy' or 'terms'. */
export function ArticleScreen({ route: { params } }) {
  const { t } = useTranslation();
  const { topic } = params;
  const contact = readPrivacyContact() ?? t('articles.privacy.defaultContact');
  const sections = t(`articles.${topic}.sections`, { returnObjects: true, contact });
  return (
    <StackScreen title={t(`articles.${topic}.title`)}>
      <ScrollContent>
        {topic === 'estimates' && <AqiScale />}
        {sections.map(({ heading, text }) => (
          <Column key={heading} gap={4}>
            <AppText role="heading" variant="heading">
              {heading}
            </AppText>
            <AppText tone="textSecondary">{text}</AppText>
          </Column>
        ))}
      </ScrollContent>
    </StackScreen>
  );
}
