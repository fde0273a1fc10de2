// react-native-web gives every view hooks for layout, touch and style, which was half the cost of a tap.
// These need none of them, so they are bare elements, dressed by public/page.css.
import type { MouseEvent } from 'react';
import type * as Phone from '.';

const TOUCH = { none: 'untouchable', 'box-none': 'untouchable-itself' };

export const Box: typeof Phone.Box = ({
  className = '',
  testID,
  pointerEvents,
  accessible: _accessible,
  ...rest
}) => (
  <div
    className={`box ${pointerEvents ? TOUCH[pointerEvents] : ''} ${className}`}
    data-testid={testID}
    {...rest}
  />
);

export const Tappable: typeof Phone.Tappable = ({
  className = '',
  testID,
  onPress,
  accessible: _accessible,
  hitSlop,
  style,
  ...rest
}) => {
  const press = (event: MouseEvent): void => {
    event.stopPropagation();
    onPress?.();
  };
  const props = {
    className: `box tappable ${hitSlop ? 'reaching' : ''} ${className}`,
    style: hitSlop ? { ...style, '--reach': `${-hitSlop.top}px 0 ${-hitSlop.bottom}px` } : style,
    'data-testid': testID,
    onClick: press,
    ...rest,
  };
  return rest.tabIndex === -1 ? <div {...props} /> : <button type="button" {...props} />;
};

export const Words: typeof Phone.Words = ({
  className = '',
  style,
  testID,
  numberOfLines: lines,
  selectable: _selectable,
  allowFontScaling: _scales,
  maxFontSizeMultiplier: _largest,
  ...rest
}) => (
  <span
    dir="auto"
    className={`words ${lines ? (lines > 1 ? 'few-lines' : 'one-line') : ''} ${className}`}
    style={{ ...style, fontVariant: style?.fontVariant?.join(' '), WebkitLineClamp: lines }}
    data-testid={testID}
    {...rest}
  />
);
