import { useEffect, useRef, type ReactNode } from 'react';
import {
  FlatList,
  Keyboard,
  KeyboardAvoidingView,
  TextInput,
  View,
  type FlatListProps,
} from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme';
import { Header, type HeaderProps } from './Header';
import { useWindowLayout } from './useLayout';
import { createStylesHook } from './useTheme';

const MAX_CONTENT_WIDTH = 680;
/** Space kept above a focused field, for its label. */
const FOCUSED_FIELD_MARGIN = 32;

interface ScreenProps extends HeaderProps {
  children: ReactNode;
  /** Stays visible above the keyboard: below the content, or beside it in a short window. */
  footer?: ReactNode;
}

/** Owns the header, the safe area and the keyboard. Scrolling content goes in a child below. */
export function Screen({ children, footer, ...headerProps }: ScreenProps): ReactNode {
  const styles = useStyles();
  const { isShort } = useWindowLayout();
  const { left, right, bottom } = useSafeAreaInsets();
  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.page}>
      <Header {...headerProps} />
      <View
        style={[
          styles.fill,
          isShort && styles.row,
          { paddingLeft: left, paddingRight: right, paddingBottom: bottom },
        ]}
      >
        <View style={styles.fill}>{children}</View>
        {footer && (
          <View style={isShort ? styles.sideFooter : [styles.column, styles.footer]}>{footer}</View>
        )}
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
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  // iOS scrolls only a field's nearest scroll view, which in a reorderable list cannot scroll.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!content.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_, top) =>
        scrollView.current?.scrollTo({ y: Math.max(0, top - FOCUSED_FIELD_MARGIN) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollView}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.growing}
    >
      <View ref={content} collapsable={false} style={[styles.column, styles.content, { maxWidth }]}>
        {children}
      </View>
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
  fill: { flex: 1 },
  growing: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', padding: spacing.md },
  content: { flexGrow: 1, gap: spacing.md },
  footer: { paddingTop: spacing.sm, gap: spacing.sm },
  sideFooter: {
    width: 220,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.md,
    paddingLeft: 0,
  },
}));
