import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { getBoardDefinition } from '../../boards/registry';
import { Button } from '../../components/Button';
import { createFormResolver } from '../../components/formResolver';
import { Notice } from '../../components/Pill';
import { Screen, ScreenScrollView } from '../../components/Screen';
import type { BoardType } from '../../domain/entities';
import { createSetupSchema, type ProfileSetup } from '../../domain/setup';
import { PromptModal } from '../../modals/PromptModal';
import { useOverlayActions } from '../../stores/appContext';
import { useTranslator } from '../../translations/translator';
import { SeatingCard } from './SeatingCard';
import { TeamsCard } from './TeamsCard';

interface SetupFormProps {
  boardType: BoardType;
  profileName: string;
  initialSetup: ProfileSetup;
  hasEntries: boolean;
  /** Once true, leaving the screen no longer asks about unsaved changes. */
  isSaved: boolean;
  onSubmit: (setup: ProfileSetup) => Promise<unknown>;
}

export function SetupForm({
  boardType,
  profileName,
  initialSetup,
  hasEntries,
  isSaved,
  onSubmit,
}: SetupFormProps): ReactNode {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const { openDialog } = useOverlayActions();
  const definition = getBoardDefinition(boardType);
  const form = useForm<ProfileSetup>({
    mode: 'onChange',
    defaultValues: initialSetup,
    resolver: createFormResolver(createSetupSchema(boardType)),
  });
  const { isDirty, isSubmitted, errors } = form.formState;
  const settings = useWatch({ control: form.control, name: 'settings' });
  const saveBlocker = definition.getSaveBlocker?.(settings, t) ?? null;
  const hasFailedValidation = isSubmitted && Object.keys(errors).length > 0;

  usePreventRemove(isDirty && !isSaved, ({ data }) => {
    const discardChanges = (): boolean => {
      navigation.dispatch(data.action);
      return true;
    };
    openDialog(
      <PromptModal
        title={t('setup.discardTitle')}
        message={t('setup.discardMessage')}
        cancelLabel={t('setup.keepEditing')}
        choices={[{ label: t('setup.discard'), variant: 'danger', onPress: discardChanges }]}
      />,
    );
  });

  const footer = (
    <>
      {saveBlocker !== null && <Notice tone="warning" text={saveBlocker} />}
      {saveBlocker === null && hasFailedValidation && (
        <Notice tone="danger" icon="alert-circle-outline" text={t('validation.checkFields')} />
      )}
      <Button
        label={t('common.save')}
        disabled={saveBlocker !== null}
        onPress={() => form.handleSubmit(onSubmit)()}
      />
    </>
  );

  return (
    <Screen
      title={profileName}
      subtitle={t('setup.subtitle', { board: t(`boards.${boardType}.name`) })}
      onBack={navigation.goBack}
      footer={footer}
    >
      <FormProvider {...form}>
        <ScreenScrollView>
          <TeamsCard boardType={boardType} />
          <SeatingCard boardType={boardType} />
          <definition.SettingsFields hasEntries={hasEntries} />
        </ScreenScrollView>
      </FormProvider>
    </Screen>
  );
}
