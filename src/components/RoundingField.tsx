import type { ReactNode } from 'react';
import type { RoundingMode } from '../domain/rules/boardRules';
import { useTranslator } from '../translations/translator';
import { ChoiceField } from './ChoiceGroup';

interface RoundingFieldProps {
  label: string;
  hint: string;
  value: RoundingMode;
  onChange: (rounding: RoundingMode) => void;
}

export function RoundingField(props: RoundingFieldProps): ReactNode {
  const { t } = useTranslator();
  return (
    <ChoiceField<RoundingMode>
      {...props}
      choices={[
        { value: 'exact', label: t('setup.exact') },
        { value: 'ten', label: t('setup.rounded') },
      ]}
    />
  );
}
