import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { View, type ViewProps } from 'react-native';

import { useToastAnchor } from '../overlays/toastAnchors';

interface ScreenFooterProps extends Pick<ViewProps, 'style' | 'children'> {
  /** The height of the footer's bottom that the keyboard covers. */
  keyboardOverlap?: number;
}

/** The area at a screen's bottom edge. While the screen is focused, the toast stays above it. */
export function ScreenFooter({ keyboardOverlap = 0, ...props }: ScreenFooterProps) {
  const [height, setHeight] = useState(0);
  useToastAnchor({ layer: 'screen', height, keyboardOverlap }, useIsFocused());
  return <View onLayout={(event) => setHeight(event.nativeEvent.layout.height)} {...props} />;
}
