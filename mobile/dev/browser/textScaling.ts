import type { ReactNode, Ref } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type LayoutChangeEvent,
  type TextProps,
} from 'react-native';

/** In react-native-web, `Text` and `TextInput` are `forwardRef` objects. */
interface ForwardRefComponent {
  render: (props: TextProps, ref: Ref<unknown>) => ReactNode;
}

/**
 * Emulates what react-native-web lacks: the system's `fontScale`, and the props
 * `allowFontScaling`, `maxFontSizeMultiplier` and `adjustsFontSizeToFit`.
 */
export function emulateTextScaling(fontScale: number): void {
  const setWindowFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  setWindowFontScale();
  Dimensions.addEventListener('change', setWindowFontScale);

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(addShrinkToFit(scaleFont(props, fontScale)), ref);
  }
}

function scaleFont(props: TextProps, fontScale: number): TextProps {
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
  if (scale === 1 || props.allowFontScaling === false) return props;
  const { fontSize, lineHeight } = StyleSheet.flatten([props.style]);
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

function addShrinkToFit(props: TextProps): TextProps {
  if (!props.adjustsFontSizeToFit) return props;
  const onLayout = (event: LayoutChangeEvent) => {
    shrinkToFit((event.nativeEvent as unknown as { target: HTMLElement }).target);
    props.onLayout?.(event);
  };
  return { ...props, onLayout };
}

function shrinkToFit(element: HTMLElement): void {
  const { clientWidth, scrollWidth } = element;
  if (scrollWidth <= clientWidth) return;
  const fontSize = parseFloat(getComputedStyle(element).fontSize);
  element.style.fontSize = `${Math.floor((fontSize * clientWidth) / scrollWidth)}px`;
}
