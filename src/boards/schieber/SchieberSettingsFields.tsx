import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { ChoiceField, createNumberChoices } from '../../components/ChoiceGroup';
import {
  calculateRawPoints,
  MATCH_BONUSES,
  TARGET_RANGE,
  type SchieberSettings,
} from '../../domain/rules/schieber';
import { useTranslator } from '../../translations/translator';
import { DeckPointsSetting, NumberSetting } from '../common/settingsFields';
import { useSetupForm } from '../common/useSetupForm';

export function SchieberSettingsFields(): ReactNode {
  const { t } = useTranslator();
  const { settings, updateSettings } = useSetupForm<SchieberSettings>();
  return (
    <Card>
      <NumberSetting
        name="target"
        label={t('setup.target')}
        presets={[1000, 1500, 2500]}
        range={TARGET_RANGE}
      />
      <DeckPointsSetting />
      <ChoiceField
        label={t('schieber.matchBonus')}
        hint={t('schieber.matchCounts', {
          points: calculateRawPoints({ cardPoints: 'match' }, settings).scoring,
        })}
        choices={createNumberChoices(MATCH_BONUSES)}
        value={settings.matchBonus}
        onChange={(matchBonus) => updateSettings({ matchBonus })}
      />
    </Card>
  );
}
