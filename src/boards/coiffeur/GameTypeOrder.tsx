import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ReorderableList } from '../../components/ReorderableList';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { FieldError, IntegerField, TextField } from '../../components/TextField';
import { MAX_PARTICIPANT_NAME_LENGTH } from '../../domain/names';
import {
  FACTOR_RANGE,
  type CoiffeurSettings,
  type GameType,
} from '../../domain/rules/coiffeurSettings';
import { useTranslator } from '../../translations/translator';
import { useSetupForm } from '../common/useSetupForm';
import { getGameTypeName } from './descriptions';
import { GameTypeIcon } from './GameTypeIcon';

/** The picked game types in row order, with their factors and the custom type's name. */
export function GameTypeOrder({ onChange }: { onChange: (types: GameType[]) => void }): ReactNode {
  const { t } = useTranslator();
  const {
    settings: { types },
    hasError,
  } = useSetupForm<CoiffeurSettings>();

  function renderType(gameType: GameType, index: number): ReactNode {
    const name = getGameTypeName(gameType, t);
    const replaceType = (nextType: GameType): void =>
      onChange(types.map((type) => (type === gameType ? nextType : type)));
    const isNameInvalid = hasError(`settings.types.${index}.name`);
    const isFactorInvalid = hasError(`settings.types.${index}.factor`);
    return (
      <Column gap="xs">
        <Row gap="sm">
          <GameTypeIcon id={gameType.id} />
          <Column fill>
            {gameType.custom ? (
              <TextField
                label={t('coiffeur.customName')}
                value={name}
                isInvalid={isNameInvalid}
                onChangeText={(text) => replaceType({ ...gameType, name: text })}
              />
            ) : (
              <Text weight="semibold">{name}</Text>
            )}
          </Column>
          <Text color="secondaryText" aria-hidden>
            ×
          </Text>
          <Column style={styles.factor}>
            <IntegerField
              label={t('coiffeur.factor', { name })}
              value={gameType.factor}
              isInvalid={isFactorInvalid}
              onChange={(factor) => replaceType({ ...gameType, factor, isFactorEdited: true })}
            />
          </Column>
        </Row>
        <FieldError
          message={
            isNameInvalid
              ? t('validation.nameLength', { max: MAX_PARTICIPANT_NAME_LENGTH })
              : undefined
          }
        />
        <FieldError message={isFactorInvalid ? t('validation.range', FACTOR_RANGE) : undefined} />
      </Column>
    );
  }

  return (
    <ReorderableList
      items={types}
      getKey={({ id }) => id}
      getName={(gameType) => getGameTypeName(gameType, t)}
      renderItem={renderType}
      onReorder={onChange}
    />
  );
}

const styles = StyleSheet.create({ factor: { width: 60 } });
