import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { themed } from '@/hooks/usePalette';
import { RADIUS } from '@/utils/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

type SwipeAction = 'edit' | 'delete';

interface SwipeState {
  content?: ReactNode;
  isSwiped: boolean;
  act?: (action: SwipeAction) => void;
}

export const SwipeContext = createContext<SwipeState>({ isSwiped: false });

/** A swipeable row's content, or one of the buttons behind it. */
export function SwipePart({ part }: { part: SwipeAction | 'content' }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { content, isSwiped, act } = useContext(SwipeContext);
  if (part === 'content') return <>{content}</>;

  // A closed row holds only the empty frames, so screen readers skip the buttons.
  return (
    <View style={styles.frame}>
      {isSwiped && (
        <Tappable
          aria-label={t(`common.${part}`)}
          style={[styles.action, styles[part]]}
          onPress={() => act?.(part)}
        >
          <Icon name={part === 'edit' ? 'pencil' : 'delete-outline'} tone="onFill" />
          <AppText variant="label" tone="onFill" maxFontSizeMultiplier={1.1}>
            {t(`common.${part}`)}
          </AppText>
        </Tappable>
      )}
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    frame: { width: 104, paddingHorizontal: 4 },
    action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: RADIUS },
    edit: { backgroundColor: palette.successFill },
    delete: { backgroundColor: palette.dangerFill },
  }),
);
