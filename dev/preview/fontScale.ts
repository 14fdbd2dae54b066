import type { ReactNode } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type LayoutChangeEvent,
  type TextProps,
} from 'react-native';
import type { PhoneConditionsStore } from '../phone/phoneConditions';

const MIN_FITTED_FONT_SIZE = 6;

/** The object that `forwardRef` returns, which is what react-native-web exports. */
interface TextComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

function shrinkFontToFit({ nativeEvent }: LayoutChangeEvent): void {
  const { target } = nativeEvent as unknown as { target: HTMLElement };
  let fontSize = parseFloat(getComputedStyle(target).fontSize);
  while (
    fontSize > MIN_FITTED_FONT_SIZE &&
    (target.scrollWidth > target.clientWidth || target.scrollHeight > target.clientHeight + 2)
  ) {
    fontSize -= 0.5;
    target.style.fontSize = `${fontSize}px`;
  }
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const { allowFontScaling = true, maxFontSizeMultiplier, adjustsFontSizeToFit, style } = props;
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier ?? Infinity) : 1;
  const { fontSize, lineHeight } = StyleSheet.flatten([{}, style]);
  return {
    ...props,
    style: [
      style,
      fontSize !== undefined && { fontSize: fontSize * scale },
      lineHeight !== undefined && { lineHeight: lineHeight * scale },
    ],
    onLayout: adjustsFontSizeToFit ? shrinkFontToFit : props.onLayout,
  };
}

/** Sizes text as a phone does. react-native-web has no font scale and no `adjustsFontSizeToFit`. */
export function installFontScale(conditions: PhoneConditionsStore): void {
  const { fontScale } = conditions.getState();
  conditions.subscribe((state) => {
    if (state.fontScale !== fontScale) location.reload();
  });

  const applyToWindow = () => Object.assign(Dimensions.get('window'), { fontScale });
  applyToWindow();
  Dimensions.addEventListener('change', applyToWindow);

  for (const component of [Text, TextInput] as unknown as TextComponent[]) {
    const renderText = component.render;
    component.render = (props, ref) => renderText(scaleTextProps(props, fontScale), ref);
  }
}
