import type { ReactElement, Ref } from 'react';
import { domStyle } from './domStyle.web';
import type { PressAreaProps } from './types';

/** The browser's own button. React Native Web's `Pressable` draws itself again on every hover, focus and press. */
export function PressArea({ ref, ...props }: PressAreaProps): ReactElement {
  return (
    <button
      ref={ref as Ref<HTMLButtonElement>}
      type="button"
      role={props.role}
      data-testid={props.testID}
      aria-label={props['aria-label']}
      aria-checked={props['aria-checked']}
      aria-selected={props['aria-selected']}
      disabled={props.disabled}
      onClick={props.onPress}
      {...domStyle('press-area', props.style)}
    >
      {props.children}
    </button>
  );
}
