import type { ReactNode } from 'react';
import { spacing } from '../theme';
import { useTranslator } from '../translations/translator';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function UndoButton({
  entryText,
  onPress,
}: {
  entryText: string;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslator();
  return (
    <Touchable
      label={t('board.undoEntry', { entry: entryText })}
      onPress={onPress}
      style={{ paddingHorizontal: spacing.md }}
    >
      <Row gap="xs">
        <Icon name="undo" size={16} color="accent" />
        <Text variant="small" weight="bold" color="accent">
          {t('board.undo')}
        </Text>
      </Row>
    </Touchable>
  );
}
