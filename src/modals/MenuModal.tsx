import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../components/Icon';
import { Grid, Row } from '../components/Stack';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useWindowLayout } from '../components/useLayout';
import { spacing } from '../theme';
import { Dialog } from './Dialog';
import { useDialog } from './dialogContext';

export interface MenuItem {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

export function MenuModal({ title, items }: { title: string; items: MenuItem[] }): ReactNode {
  const { close } = useDialog();
  const { isShort } = useWindowLayout();
  return (
    <Dialog title={title}>
      <Grid columnCount={isShort ? 2 : 1} gap="xs">
        {items.map(({ label, icon, isDestructive, onPress }) => (
          <Touchable
            key={label}
            label={label}
            style={styles.item}
            onPress={() => {
              close();
              onPress();
            }}
          >
            <Row gap="md">
              <Icon name={icon} size={24} color={isDestructive ? 'danger' : 'accent'} />
              <Text
                weight="semibold"
                color={isDestructive ? 'danger' : 'text'}
                style={styles.label}
              >
                {label}
              </Text>
            </Row>
          </Touchable>
        ))}
      </Grid>
    </Dialog>
  );
}

const styles = StyleSheet.create({ item: { paddingHorizontal: spacing.xs }, label: { flex: 1 } });
