import type { ReactNode } from 'react';
import { FlatList, KeyboardAvoidingView, View, type FlatListProps } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme';
import { Header, type HeaderProps } from './Header';
import { createStylesHook } from './useTheme';

const MAX_CONTENT_WIDTH = 680;

interface ScreenProps extends HeaderProps {
  children: ReactNode;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
}

/** Owns the header, the safe area and the keyboard. Scrolling content goes in a child below. */
export function Screen({ children, footer, ...headerProps }: ScreenProps): ReactNode {
  const styles = useStyles();
  const { left, right, bottom } = useSafeAreaInsets();
  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <Header {...headerProps} />
      <View
        style={[styles.body, { paddingLeft: left, paddingRight: right, paddingBottom: bottom }]}
      >
        {children}
        {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

interface ScreenScrollViewProps {
  children: ReactNode;
  maxWidth?: number;
}

export function ScreenScrollView({
  children,
  maxWidth = MAX_CONTENT_WIDTH,
}: ScreenScrollViewProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.column, styles.content, { maxWidth }]}
    >
      {children}
    </ScrollView>
  );
}

export function ScreenList<Item>(props: FlatListProps<Item>): ReactNode {
  const styles = useStyles();
  return (
    <FlatList tabIndex={0} contentContainerStyle={[styles.column, styles.content]} {...props} />
  );
}

const useStyles = createStylesHook((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', padding: spacing.md },
  content: { flexGrow: 1, gap: spacing.md },
  footer: { paddingTop: spacing.sm, gap: spacing.sm },
}));
