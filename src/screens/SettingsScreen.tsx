import type { ReactNode } from 'react';
import appConfig from '../../app.json';
import { Button } from '../components/Button';
import { Card, Section } from '../components/Card';
import { ChoiceField } from '../components/ChoiceGroup';
import { IconDisc } from '../components/Icon';
import { RoundingField } from '../components/RoundingField';
import { Screen, ScreenScrollView } from '../components/Screen';
import { Column, Row } from '../components/Stack';
import { Text } from '../components/Text';
import { LANGUAGE_SETTINGS, THEME_SETTINGS, type AppSettings } from '../data/appSettings';
import type { ScreenProps } from '../navigation/routes';
import { useAppSettings } from '../stores/appContext';
import { useSave } from '../stores/useSave';
import { joinParts, useTranslator } from '../translations/translator';
import { useExport } from './backup/useExport';
import { useImport } from './backup/useImport';

/** Each language under its own name, so that it can be found from any other. */
const LANGUAGE_NAMES = { de: 'Deutsch', fr: 'Français', it: 'Italiano', en: 'English' };

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslator();
  const { settings, updateSettings } = useAppSettings();
  const saveWrite = useSave();
  const exportProfiles = useExport();
  const importProfiles = useImport();
  const saveSettings = (fields: Partial<AppSettings>): Promise<boolean> =>
    saveWrite(() => updateSettings(fields));

  return (
    <Screen title={t('settings.title')} subtitle={t('app.name')} onBack={navigation.goBack}>
      <ScreenScrollView>
        <Card>
          <ChoiceField
            label={t('settings.language')}
            columnCount={3}
            choices={LANGUAGE_SETTINGS.map((value) => ({
              value,
              label: value === 'system' ? t('settings.systemLanguage') : LANGUAGE_NAMES[value],
            }))}
            value={settings.language}
            onChange={(language) => saveSettings({ language })}
          />
          <ChoiceField
            label={t('settings.theme')}
            choices={THEME_SETTINGS.map((value) => ({ value, label: t(`settings.${value}`) }))}
            value={settings.theme}
            onChange={(theme) => saveSettings({ theme })}
          />
          <RoundingField
            label={t('settings.defaultRounding')}
            hint={t('settings.defaultRoundingHint')}
            value={settings.defaultRounding}
            onChange={(defaultRounding) => saveSettings({ defaultRounding })}
          />
        </Card>
        <Card>
          <Section title={t('backup.title')} hint={t('backup.hint')}>
            <Button
              variant="secondary"
              isCompact
              icon="export-variant"
              label={t('backup.exportAll')}
              onPress={() => exportProfiles()}
            />
            <Button
              variant="secondary"
              isCompact
              icon="import"
              label={t('backup.import')}
              onPress={() => importProfiles()}
            />
          </Section>
        </Card>
        <Card>
          <Section title={t('settings.about')}>
            <Row gap="md">
              <IconDisc name="tally-mark-5" />
              <Column fill>
                <Text weight="semibold">{joinParts(t('app.name'), t('app.subtitle'))}</Text>
                <Text variant="small" color="secondaryText">
                  {t('settings.version', { version: appConfig.expo.version })}
                </Text>
              </Column>
            </Row>
            <Text variant="small" color="secondaryText">
              {t('settings.privacy')}
            </Text>
          </Section>
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
