import { Children, useEffect, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  Platform,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { joinKoreanWords, joinQuantities } from '@/domain/typography/lineBreaks';
import { useToneColor, type Tone } from '@/theme/theme';
import { fontFamilies, typography } from '@/theme/tokens';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  weight?: 'regular' | 'medium' | 'semibold';
  tone?: Tone;
  align?: TextStyle['textAlign'];
}

/** With the system's large text, body text doubles, and text that is already large grows less. */
const MAX_BODY_SCALE = 2;
const MAX_HEADLINE_SCALE = 1.3;

export function Text({
  variant = 'body',
  weight,
  tone = 'text',
  align,
  style,
  children,
  ...props
}: TextProps) {
  const color = useToneColor(tone);
  const isHeadline = typography[variant].fontSize > typography.heading.fontSize;
  const Component = props.role === 'alert' ? AnnouncedText : NativeText;
  return (
    <Component
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={isHeadline ? MAX_HEADLINE_SCALE : MAX_BODY_SCALE}
      style={[
        typography[variant],
        weight && { fontFamily: fontFamilies[weight] },
        { color, textAlign: align },
        style,
      ]}
      {...props}
    >
      {Array.isArray(children)
        ? Children.map(children, restrictLineBreaks)
        : restrictLineBreaks(children)}
    </Component>
  );
}

/** Android has no counterpart of `lineBreakStrategyIOS`, and wraps Korean at any syllable. */
function restrictLineBreaks(child: ReactNode): ReactNode {
  if (typeof child !== 'string') return child;
  const text = joinQuantities(child);
  return Platform.OS === 'android' ? joinKoreanWords(text) : text;
}

/** Neither VoiceOver nor TalkBack reads a text aloud because of its `alert` role. */
function AnnouncedText(props: NativeTextProps) {
  const { children } = props;
  useEffect(() => {
    if (typeof children === 'string') AccessibilityInfo.announceForAccessibility(children);
  }, [children]);
  return <NativeText {...props} />;
}
