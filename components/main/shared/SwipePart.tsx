import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { themed } from '@/hooks/usePalette';
import { RADIUS } from '@/utils/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { SwipeContext, type SwipeAction } from './swipeContext';

interface SwipePartProps {
  part: SwipeAction | 'content';
  isOnTop?: boolean;
}

/** A swipeable row's content, or one of the buttons behind it. */
export function SwipePart({ part, isOnTop }: SwipePartProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { content, phase, act } = useContext(SwipeContext);
  if (part === 'content') return <>{content}</>;

  // A closed row holds only the empty frames, so screen readers skip the buttons.
  return (
    <View style={[styles.frame, isOnTop && styles.onTop]}>
      {(isOnTop || phase === 'moved') && (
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
    onTop: { position: 'absolute', top: 0, bottom: 0 },
    action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: RADIUS },
    edit: { backgroundColor: palette.successFill },
    delete: { backgroundColor: palette.dangerFill },
  }),
);
