import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme';
import { useTranslator } from '../translations/translator';
import { IconButton } from './Button';
import { Gradient } from './Gradient';
import type { IconName } from './Icon';
import { Column, Row } from './Stack';
import { FIXED_LAYOUT_FONT_SCALE_LIMIT, FontScaleLimitContext, Text } from './Text';
import { useWindowLayout } from './useLayout';
import { useTheme } from './useTheme';

export interface HeaderAction {
  label: string;
  icon: IconName;
  onPress: () => void;
}

export interface HeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  actions?: HeaderAction[];
}

export function Header({ title, subtitle, onBack, actions = [] }: HeaderProps): ReactNode {
  const { t } = useTranslator();
  const { headerGradient } = useTheme();
  const { isShort } = useWindowLayout();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={{
        backgroundColor: headerGradient[1],
        paddingTop: insets.top,
        paddingLeft: insets.left + (onBack ? spacing.xs : spacing.lg),
        paddingRight: insets.right + spacing.xs,
      }}
    >
      <Gradient name="headerGradient" />
      <FontScaleLimitContext value={FIXED_LAYOUT_FONT_SCALE_LIMIT}>
        <Row gap="xs" style={{ minHeight: isShort ? 48 : 60 }}>
          {onBack && (
            <IconButton
              label={t('common.back')}
              icon="arrow-left"
              color="onFill"
              onPress={onBack}
            />
          )}
          <Column fill style={{ paddingVertical: spacing.xs }}>
            <Text variant="heading" color="onFill" role="heading" numberOfLines={1}>
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="caption" color="onFillSecondary" numberOfLines={2}>
                {subtitle}
              </Text>
            )}
          </Column>
          {actions.map((action) => (
            <IconButton key={action.icon} color="onFill" {...action} />
          ))}
        </Row>
      </FontScaleLimitContext>
    </View>
  );
}
