import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import * as v from 'valibot';
import { Button } from '../components/Button';
import { Section } from '../components/Card';
import { createFormResolver } from '../components/formResolver';
import { TextField } from '../components/TextField';
import { isNameTaken, MAX_PROFILE_NAME_LENGTH, profileNameSchema } from '../domain/names';
import { useTranslator } from '../translations/translator';
import { Dialog } from './Dialog';
import { useDialogSubmit, type DialogAction } from './dialogContext';

const NAME_TAKEN_MESSAGE = 'name must not be in takenNames';

interface ProfileNameModalProps {
  title: string;
  hint?: string;
  submitLabel: string;
  initialName: string;
  takenNames: string[];
  onSubmit: (name: string) => ReturnType<DialogAction>;
}

export function ProfileNameModal({
  title,
  hint,
  submitLabel,
  initialName,
  takenNames,
  onSubmit,
}: ProfileNameModalProps): ReactNode {
  const { t } = useTranslator();
  const submitAction = useDialogSubmit();
  const schema = v.object({
    name: v.pipe(
      profileNameSchema,
      v.check((name) => !isNameTaken(name, takenNames), NAME_TAKEN_MESSAGE),
    ),
  });
  const { control, handleSubmit } = useForm({
    defaultValues: { name: initialName },
    resolver: createFormResolver(schema),
  });
  const { field, fieldState } = useController({ control, name: 'name' });
  const submitForm = handleSubmit(({ name }) => submitAction(() => onSubmit(name)));
  const errorKey =
    fieldState.error?.message === NAME_TAKEN_MESSAGE
      ? 'validation.nameTaken'
      : 'validation.nameLength';

  return (
    <Dialog
      title={title}
      dismissal="explicit"
      footer={<Button label={submitLabel} onPress={() => submitForm()} />}
    >
      <Section title={t('profiles.name')} hint={hint}>
        <TextField
          autoFocus
          label={t('profiles.name')}
          value={field.value}
          error={fieldState.error && t(errorKey, { max: MAX_PROFILE_NAME_LENGTH })}
          onChangeText={field.onChange}
          onSubmitEditing={() => submitForm()}
        />
      </Section>
    </Dialog>
  );
}
