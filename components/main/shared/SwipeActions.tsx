import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { themed } from '@/hooks/usePalette';
import { RADIUS } from '@/utils/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

export interface SwipeActionsProps {
  /** The record's id: a list reuses a row for another record as it scrolls. */
  id: string;
  onEdit: () => unknown;
  onDelete: () => unknown;
  children: ReactNode;
}

const openRows = new Set<SwipeableMethods>();

function closeOthers(row: SwipeableMethods | null): void {
  for (const other of openRows) if (other !== row) other.close();
  openRows.clear();
  if (row) openRows.add(row);
}

export function SwipeActions({ id, onEdit, onDelete, children }: SwipeActionsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const row = useRef<SwipeableMethods>(null);
  const [swipedId, setSwipedId] = useState<string>();
  const isSwiped = swipedId === id;

  useEffect(() => {
    if (swipedId !== undefined && !isSwiped) row.current?.reset();
  }, [swipedId, isSwiped]);

  const startSwipe = (): void => {
    closeOthers(row.current);
    setSwipedId(id);
  };

  // A closed row holds only the empty frames, so scrolling and screen readers skip the buttons.
  const renderAction = (kind: 'edit' | 'delete', act: () => unknown): ReactElement => (
    <View style={styles.frame}>
      {isSwiped && (
        <Tappable
          aria-label={t(`common.${kind}`)}
          style={[styles.action, styles[kind]]}
          onPress={() => {
            closeOthers(null);
            act();
          }}
        >
          <Icon name={kind === 'edit' ? 'pencil' : 'delete-outline'} tone="onFill" />
          <AppText variant="label" tone="onFill" maxFontSizeMultiplier={1.1}>
            {t(`common.${kind}`)}
          </AppText>
        </Tappable>
      )}
    </View>
  );

  return (
    <Swipeable
      ref={row}
      containerStyle={styles.swipeable}
      overshootLeft={false}
      overshootRight={false}
      onSwipeableOpenStartDrag={startSwipe}
      onSwipeableClose={() => setSwipedId(undefined)}
      renderLeftActions={() => renderAction('edit', onEdit)}
      renderRightActions={() => renderAction('delete', onDelete)}
    >
      <View pointerEvents={isSwiped ? 'box-only' : 'auto'}>{children}</View>
    </Swipeable>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    swipeable: { overflow: 'visible' },
    frame: { width: 104, paddingHorizontal: 4 },
    action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: RADIUS },
    edit: { backgroundColor: palette.successFill },
    delete: { backgroundColor: palette.dangerFill },
  }),
);
