import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { Screen } from '../components/Screen';
import { useBoardState } from '../stores/appContext';
import { joinParts, useTranslator } from '../translations/translator';

/** A screen that is reached from a board's menu, with the open profile as its subtitle. */
export function ProfileScreen(
  props: Omit<ComponentProps<typeof Screen>, 'subtitle' | 'onBack'>,
): ReactNode {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const { name, boardType } = useBoardState().profile;
  return (
    <Screen
      subtitle={joinParts(name, t(`boards.${boardType}.name`))}
      onBack={navigation.goBack}
      {...props}
    />
  );
}
