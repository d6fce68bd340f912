import { useState, type ReactNode } from 'react';
import {
  ChoiceField,
  ChoiceGroup,
  createNumberChoices,
  type Choice,
} from '../../components/ChoiceGroup';
import { Section } from '../../components/Card';
import { IntegerField } from '../../components/TextField';
import type { IntegerRange } from '../../domain/integers';
import { DECK_POINTS } from '../../domain/rules/boardRules';
import { useTranslator } from '../../translations/translator';
import { useSetupForm } from './useSetupForm';

type NumberSettingName = 'target' | 'rounds' | 'pointsPerRound';

interface NumberSettingProps {
  name: NumberSettingName;
  label: string;
  hint?: string;
  /** Null is the choice "Off". */
  presets: (number | null)[];
  range: IntegerRange;
}

/** A numeric setting with preset choices, and "Other" for a typed value. */
export function NumberSetting({
  name,
  label,
  hint,
  presets,
  range,
}: NumberSettingProps): ReactNode {
  const { t } = useTranslator();
  const { settings, updateSettings, hasError } =
    useSetupForm<Record<NumberSettingName, number | null>>();
  const value = settings[name];
  const [isOtherChosen, setIsOtherChosen] = useState(false);
  const isOther = isOtherChosen || !presets.includes(value);
  const choices: Choice<number | null | 'other'>[] = [
    ...presets.map((preset) => ({
      value: preset,
      label: preset === null ? t('common.off') : String(preset),
    })),
    { value: 'other', label: t('common.other') },
  ];

  function handleChoice(choice: number | null | 'other'): void {
    setIsOtherChosen(choice === 'other');
    updateSettings({ [name]: choice === 'other' ? (value ?? NaN) : choice });
  }

  return (
    <Section title={label} hint={hint}>
      <ChoiceGroup
        label={label}
        choices={choices}
        value={isOther ? 'other' : value}
        onChange={handleChoice}
        columnCount="auto"
      />
      {isOther && (
        <IntegerField
          autoFocus={isOtherChosen}
          label={t('setup.customValue', { label })}
          value={value ?? NaN}
          error={hasError(`settings.${name}`) ? t('validation.range', { ...range }) : undefined}
          onChange={(typedValue) => {
            setIsOtherChosen(true);
            updateSettings({ [name]: typedValue });
          }}
        />
      )}
    </Section>
  );
}

export function DeckPointsSetting(): ReactNode {
  const { t } = useTranslator();
  const { settings, updateSettings } = useSetupForm<{ pointsPerRound: number }>();
  return (
    <ChoiceField
      label={t('setup.pointsPerRound')}
      choices={createNumberChoices<number>(DECK_POINTS)}
      value={settings.pointsPerRound}
      onChange={(pointsPerRound) => updateSettings({ pointsPerRound })}
    />
  );
}
