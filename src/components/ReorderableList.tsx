import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { moveItem } from '../domain/arrays';
import { MIN_TARGET_SIZE, radii, spacing } from '../theme';
import { useTranslator } from '../translations/translator';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';
import { useTheme } from './useTheme';

/** Restricts the pan gesture to the handles, so that the rest of a row scrolls the form. */
const HANDLE_AREA = { left: 0, width: MIN_TARGET_SIZE };

interface ReorderableListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  getName: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactNode;
  onReorder: (items: Item[]) => void;
}

/**
 * A list inside a scrolling form, reordered by its handles or by accessibility actions.
 *
 * NestableDraggableFlatList is not used: it passes a numeric node handle to `measureLayout`,
 * which React Native's current renderer rejects, and then auto-scrolls from a wrong offset.
 */
export function ReorderableList<Item>({
  items,
  getKey,
  getName,
  renderItem,
  onReorder,
}: ReorderableListProps<Item>): ReactNode {
  const { t } = useTranslator();
  const { colors } = useTheme();

  function listMoveActions(index: number): { name: string; label: string }[] {
    return [
      ...(index > 0 ? [{ name: 'moveUp', label: t('common.moveUp') }] : []),
      ...(index < items.length - 1 ? [{ name: 'moveDown', label: t('common.moveDown') }] : []),
    ];
  }

  return (
    <DraggableFlatList
      data={items}
      keyExtractor={getKey}
      scrollEnabled={false}
      initialNumToRender={items.length}
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      activationDistance={4}
      dragHitSlop={HANDLE_AREA}
      containerStyle={styles.list}
      onDragEnd={({ from, to }) => onReorder(moveItem(items, from, to))}
      renderItem={({ item, drag, isActive }) => {
        const index = items.indexOf(item);
        return (
          <Row
            align="flex-start"
            style={[styles.row, { backgroundColor: isActive ? colors.tint : colors.surface }]}
          >
            <Touchable
              label={t('common.reorder', { name: getName(item) })}
              onPressIn={drag}
              accessibilityActions={listMoveActions(index)}
              onAccessibilityAction={({ nativeEvent: { actionName } }) =>
                onReorder(moveItem(items, index, index + (actionName === 'moveUp' ? -1 : 1)))
              }
              style={styles.handle}
            >
              <Icon name="drag" size={24} color="secondaryText" />
            </Touchable>
            <Column fill>{renderItem(item, index)}</Column>
          </Row>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  list: { marginLeft: -spacing.md },
  row: { paddingVertical: spacing.xs, borderRadius: radii.field },
  handle: { alignItems: 'center' },
});
