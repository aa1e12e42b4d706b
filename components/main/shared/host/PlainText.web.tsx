import type { ReactElement } from 'react';
import { domStyle } from './domStyle.web';
import type { PlainTextProps } from './types';

/** One element. React Native Web's `Text` is five components, with hooks for gestures and layout. */
export function PlainText(props: PlainTextProps): ReactElement {
  const { role, numberOfLines } = props;
  const Tag = role === 'heading' ? 'h1' : 'div';
  const { className, style } = domStyle(numberOfLines ? 'plain-text clamped' : 'plain-text', props.style);
  return (
    <Tag
      dir="auto"
      id={props.id}
      role={role}
      aria-hidden={props['aria-hidden']}
      aria-live={props['aria-live']}
      className={className}
      style={numberOfLines ? { ...style, WebkitLineClamp: numberOfLines } : style}
    >
      {props.children}
    </Tag>
  );
}
