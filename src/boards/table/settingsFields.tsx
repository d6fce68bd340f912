import type { ReactNode } from 'react';
import { RoundingField } from '../../components/RoundingField';
import type { RoundingMode } from '../../domain/rules/boardRules';
import { ROUND_LIMIT_RANGE } from '../../domain/rules/table';
import { useTranslator } from '../../translations/translator';
import { NumberSetting } from '../common/settingsFields';
import { useSetupForm } from '../common/useSetupForm';

export function RoundLimitSetting(): ReactNode {
  const { t } = useTranslator();
  return (
    <NumberSetting
      name="rounds"
      label={t('setup.roundLimit')}
      presets={[null, 8, 12, 16]}
      range={ROUND_LIMIT_RANGE}
    />
  );
}

export function RoundingSetting(): ReactNode {
  const { t } = useTranslator();
  const { settings, updateSettings } = useSetupForm<{ rounding: RoundingMode }>();
  return (
    <RoundingField
      label={t('setup.rounding')}
      hint={t('setup.roundingHint')}
      value={settings.rounding}
      onChange={(rounding) => updateSettings({ rounding })}
    />
  );
}
