import type { FieldPoints } from '../../modals/usePointsForm';
import type { Translate } from '../../translations/translator';

/** Returns a form validator that refuses any field whose magnitude exceeds `max`. */
export function createMaxValidator(
  max: number,
  t: Translate,
): (points: FieldPoints[]) => string | undefined {
  return (points) =>
    points.some((value) => Math.abs(value ?? 0) > max) ? t('validation.max', { max }) : undefined;
}
