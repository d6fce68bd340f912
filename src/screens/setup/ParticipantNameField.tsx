import type { ReactNode } from 'react';
import { useSetupForm } from '../../boards/common/useSetupForm';
import { TextField } from '../../components/TextField';
import { MAX_PARTICIPANT_NAME_LENGTH } from '../../domain/names';
import { useTranslator } from '../../translations/translator';

interface ParticipantNameFieldProps {
  list: 'teams' | 'players';
  index: number;
  columnIndex: number;
  label: string;
}

export function ParticipantNameField({
  list,
  index,
  ...props
}: ParticipantNameFieldProps): ReactNode {
  const { t } = useTranslator();
  const form = useSetupForm();
  const participants = form[list];
  return (
    <TextField
      {...props}
      autoCapitalize="words"
      value={participants[index]?.name ?? ''}
      error={
        form.hasError(`${list}.${index}.name`)
          ? t('validation.nameLength', { max: MAX_PARTICIPANT_NAME_LENGTH })
          : undefined
      }
      onChangeText={(name) =>
        form.setParticipants(
          list,
          participants.map((participant, otherIndex) =>
            otherIndex === index ? { ...participant, name } : participant,
          ),
        )
      }
    />
  );
}
