import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/ChoiceGroup';
import { EXACT_HIT_BONUS, type DifferenzlerSettings } from '../../domain/rules/differenzler';
import { useTranslator } from '../../translations/translator';
import { DeckPointsSetting } from '../common/settingsFields';
import { useSetupForm } from '../common/useSetupForm';
import { RoundLimitSetting } from '../table/settingsFields';

export function DifferenzlerSettingsFields(): ReactNode {
  const { t } = useTranslator();
  const { settings, updateSettings } = useSetupForm<DifferenzlerSettings>();
  return (
    <Card>
      <ChoiceField
        label={t('differenzler.announcements')}
        hint={t('differenzler.hiddenHint')}
        choices={[
          { value: true, label: t('differenzler.hidden') },
          { value: false, label: t('differenzler.open') },
        ]}
        value={settings.hidden}
        onChange={(hidden) => updateSettings({ hidden })}
      />
      <RoundLimitSetting />
      <DeckPointsSetting />
      <ChoiceField
        label={t('differenzler.exactHitBonus', { points: EXACT_HIT_BONUS })}
        hint={t('differenzler.exactHitBonusHint')}
        choices={[
          { value: false, label: t('common.off') },
          { value: true, label: t('common.on') },
        ]}
        value={settings.hasExactHitBonus}
        onChange={(hasExactHitBonus) => updateSettings({ hasExactHitBonus })}
      />
    </Card>
  );
}
