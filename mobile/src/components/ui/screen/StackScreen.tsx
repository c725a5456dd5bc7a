import { StackActions, useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Area } from '@/theme/palettes';
import { useTheme, withOpacity } from '@/theme/theme';
import { sizes, spacing } from '@/theme/tokens';

import { IconButton } from '../IconButton';
import { FormScrollView } from '../keyboard/FormScrollView';
import { KeyboardAwareScreen, useScreenBottomPadding } from '../keyboard/KeyboardAwareScreen';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

interface StackScreenProps {
  area: Area;
  title?: string;
  /** Shows a cross in place of the back arrow. */
  isModal?: boolean;
  headerAccessory?: ReactNode;
  /** Replaces the back button, the title and the accessory. */
  header?: ReactNode;
  /** Stays below the header while the content scrolls. */
  pinnedControl?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** A pushed screen: a back button, content that scrolls, and an optional fixed footer. */
export function StackScreen({ isScrollable = true, footer, children, ...props }: StackScreenProps) {
  const paddingBottom = useScreenBottomPadding();
  return (
    <KeyboardAwareScreen area={props.area} footer={footer}>
      <Row gap="sm" style={styles.header}>
        {props.header ?? <DefaultHeader {...props} />}
      </Row>
      {props.pinnedControl && <View style={styles.pinnedControl}>{props.pinnedControl}</View>}
      {isScrollable ? (
        <FormScrollView
          contentContainerStyle={[styles.content, footer === undefined && { paddingBottom }]}
        >
          {children}
        </FormScrollView>
      ) : (
        children
      )}
      {footer !== undefined && <FooterFade />}
    </KeyboardAwareScreen>
  );
}

/** Overlaps the content's bottom edge, to show that the content continues below the footer. */
function FooterFade() {
  const { background } = useTheme().colors;
  return <LinearGradient colors={[withOpacity(background, 0), background]} style={styles.fade} />;
}

function DefaultHeader(props: Pick<StackScreenProps, 'title' | 'isModal' | 'headerAccessory'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  /** A link that starts the app can open a screen with none below it. */
  function leaveScreen(): void {
    const rootRouteName = navigation.getState()?.routeNames[0];
    if (navigation.canGoBack()) navigation.goBack();
    else if (rootRouteName) navigation.dispatch(StackActions.replace(rootRouteName));
  }

  return (
    <>
      <IconButton
        icon={props.isModal ? 'close' : 'chevron-left'}
        label={t(props.isModal ? 'common.close' : 'common.back')}
        onPress={leaveScreen}
      />
      <Column grow>
        {props.title !== undefined && (
          <Text
            variant="heading"
            align="center"
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {props.title}
          </Text>
        )}
      </Column>
      <View style={styles.accessory}>{props.headerAccessory}</View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.control, paddingHorizontal: spacing.lg },
  pinnedControl: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  fade: { height: spacing.md, marginTop: -spacing.md, pointerEvents: 'none' },
  accessory: { minWidth: sizes.touchTarget },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
