import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../components/Button';
import type { HeaderAction } from '../components/Header';
import { RotatedView, SlideInView } from '../components/motion';
import { Column, Row } from '../components/Stack';
import { Text } from '../components/Text';
import { useAnnouncement } from '../components/useAnnouncement';
import { useWindowLayout } from '../components/useLayout';
import { createStylesHook } from '../components/useTheme';
import { radii, spacing } from '../theme';
import { useTranslator } from '../translations/translator';
import { useDialog } from './dialogContext';

export interface DialogProps {
  title: string;
  children: ReactNode;
  footer?: ReactNode;
  headerAction?: HeaderAction;
  /** Shown below `children`, or beside them when the window is short. */
  keypad?: ReactNode;
  /** 'explicit' ignores taps on the backdrop, so that typed input is not lost to a stray touch. */
  dismissal?: 'backdrop' | 'explicit' | 'none';
}

/** A bottom sheet on an upright phone, and a centred card elsewhere. */
export function Dialog({
  title,
  children,
  footer,
  headerAction,
  keypad,
  dismissal = 'backdrop',
}: DialogProps): ReactNode {
  const { t } = useTranslator();
  const styles = useStyles();
  const { close, isRotated } = useDialog();
  const { isTablet, isLandscape, isShort } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const isSheet = !isTablet && !isLandscape;
  // A short window has no room below the content for a keypad, or for the system keyboard.
  const hasSidePane = isShort && (keypad !== undefined || dismissal === 'explicit');
  useAnnouncement(title);
  const [topInset, bottomInset] = isRotated
    ? [insets.bottom, insets.top]
    : [insets.top, insets.bottom];
  const stageInsets = {
    paddingTop: topInset + spacing.sm,
    paddingBottom: isSheet ? 0 : bottomInset + spacing.sm,
    paddingHorizontal: isSheet ? 0 : Math.max(insets.left, insets.right) + spacing.sm,
  };
  const footerView = footer && <Column gap="sm">{footer}</Column>;

  return (
    <View style={styles.backdrop}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={dismissal === 'backdrop' ? close : undefined}
      />
      <RotatedView
        isRotated={isRotated}
        testID="dialog-rotation"
        style={[isSheet ? styles.sheetStage : styles.cardStage, stageInsets]}
      >
        <SlideInView
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={dismissal === 'none' ? undefined : close}
          style={[
            styles.panel,
            isSheet ? { paddingBottom: bottomInset + spacing.md } : styles.card,
            hasSidePane && styles.wideCard,
          ]}
        >
          <Column gap="sm" style={hasSidePane ? styles.pane : styles.shrinking}>
            <Row style={styles.header}>
              <Text variant="title" role="heading" numberOfLines={2} style={styles.title}>
                {title}
              </Text>
              {headerAction && <IconButton color="text" {...headerAction} />}
              {dismissal !== 'none' && (
                <IconButton label={t('common.close')} icon="close" color="text" onPress={close} />
              )}
            </Row>
            <ScrollView
              tabIndex={0}
              bounces={false}
              keyboardShouldPersistTaps="handled"
              style={styles.shrinking}
              contentContainerStyle={styles.content}
            >
              {children}
              {!hasSidePane && keypad}
            </ScrollView>
            {!hasSidePane && footerView}
          </Column>
          {hasSidePane && (
            <Column gap="sm" style={styles.sidePane}>
              {keypad}
              {footerView}
            </Column>
          )}
        </SlideInView>
      </RotatedView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  sheetStage: { justifyContent: 'flex-end' },
  cardStage: { justifyContent: 'center', alignItems: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    padding: spacing.md,
    paddingTop: spacing.sm,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
  },
  card: { maxWidth: 460, borderRadius: radii.dialog },
  wideCard: { maxWidth: 720, flexDirection: 'row', gap: spacing.md },
  pane: { flex: 3 },
  sidePane: { flex: 2, justifyContent: 'flex-end', paddingTop: spacing.xs },
  shrinking: { flexGrow: 0, flexShrink: 1 },
  header: { minHeight: 44, marginRight: -spacing.xs },
  title: { flex: 1, paddingLeft: spacing.xs },
  content: { gap: spacing.sm },
}));
