import type { ReactNode } from 'react';
import { Card } from '../components/Card';
import { IconDisc, type IconName } from '../components/Icon';
import { ScreenScrollView } from '../components/Screen';
import { Column, Row } from '../components/Stack';
import { Text } from '../components/Text';
import { useBoardState } from '../stores/appContext';
import { useTranslator, type TranslationKey } from '../translations/translator';
import { ProfileScreen } from './ProfileScreen';

export function HelpScreen(): ReactNode {
  const { t } = useTranslator();
  const { boardType } = useBoardState().profile;
  const topics: { icon: IconName; titleKey: TranslationKey; textKey: TranslationKey }[] = [
    { icon: 'flag-checkered', titleKey: 'help.topics.goal', textKey: `help.${boardType}.goal` },
    { icon: 'pencil-outline', titleKey: 'help.topics.entry', textKey: `help.${boardType}.entry` },
    { icon: 'trophy-outline', titleKey: 'help.topics.end', textKey: `help.${boardType}.end` },
    { icon: 'cards-outline', titleKey: 'help.topics.dealer', textKey: 'help.dealer' },
    { icon: 'undo', titleKey: 'help.topics.undo', textKey: 'help.undo' },
  ];
  return (
    <ProfileScreen title={t('help.title')}>
      <ScreenScrollView>
        {topics.map(({ icon, titleKey, textKey }) => (
          <Card key={titleKey}>
            <Row gap="md">
              <IconDisc name={icon} size={36} />
              <Column fill>
                <Text variant="heading" role="heading">
                  {t(titleKey)}
                </Text>
              </Column>
            </Row>
            <Text color="secondaryText">{t(textKey)}</Text>
          </Card>
        ))}
      </ScreenScrollView>
    </ProfileScreen>
  );
}
