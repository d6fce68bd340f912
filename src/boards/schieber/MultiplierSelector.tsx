import { memo, type ReactNode } from 'react';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { listIntegers } from '../../domain/arrays';
import { MULTIPLIER_RANGE } from '../../domain/preferences';
import { useTranslator } from '../../translations/translator';

const CHOICES = listIntegers(MULTIPLIER_RANGE.min, MULTIPLIER_RANGE.max).map((value) => ({
  value,
  label: `${value}×`,
  testID: `multiplier-${value}`,
}));

interface MultiplierSelectorProps {
  value: number;
  onChange: (multiplier: number) => void;
}

export const MultiplierSelector = memo(function MultiplierSelector(
  props: MultiplierSelectorProps,
): ReactNode {
  const { t } = useTranslator();
  return <ChoiceGroup label={t('schieber.multiplier')} choices={CHOICES} {...props} />;
});
