import { useDeferredValue, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useScreenFrame } from "@/theme/screen-frame";
import { colors, sizes, spacing } from "@/theme/tokens";
import { Button } from "./button";
import { Column, Row } from "./layout";
import { Text } from "./text";

type Props = {
  title: string;
  subtitle?: string;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  /** Set when the content scrolls by itself, as a `DataList` does. */
  hasOwnScroll?: boolean;
  /** Keeps the centred column on a wide screen. */
  isNarrow?: boolean;
  children: ReactNode;
};

export function Screen({ title, subtitle, actions, footer, hasOwnScroll, isNarrow, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { isWide, isSidePanel, hasBottomBar, goBack } = useScreenFrame();
  const insets = useSafeAreaInsets();
  // The header answers the tap that opens a screen, and the content follows in an interruptible render.
  const isContentMounted = useDeferredValue(true, false);
  const insetStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasBottomBar ? 0 : insets.bottom,
  };
  const widthStyle = [styles.column, ((isWide && !isNarrow) || isSidePanel) && styles.wideColumn];

  return (
    <View style={[styles.screen, insetStyle]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Row isWrapping style={[widthStyle, styles.header]}>
          {goBack && (
            <Button
              isIconOnly
              icon={isSidePanel ? "close" : "chevron-back"}
              label={t(isSidePanel ? "common.close" : "common.back")}
              onPress={goBack}
            />
          )}
          <Column gap="none" style={styles.titles}>
            <Text role="heading" aria-level={1} variant={goBack ? "heading" : "title"} numberOfLines={2}>
              {title}
            </Text>
            {Boolean(subtitle) && <Text variant="detail">{subtitle}</Text>}
          </Column>
          {actions}
        </Row>
        {hasOwnScroll ? (
          <View style={[widthStyle, styles.content, styles.fill]}>{isContentMounted && children}</View>
        ) : (
          <ScrollView
            tabIndex={footer ? undefined : 0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[widthStyle, styles.content, styles.scrollContent]}
          >
            {isContentMounted && children}
          </ScrollView>
        )}
        {footer && (
          <View style={styles.footer}>
            <Column gap="sm" style={widthStyle}>
              {footer}
            </Column>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { alignSelf: "center", width: "100%", maxWidth: sizes.columnWidth, paddingHorizontal: spacing.lg },
  wideColumn: { maxWidth: sizes.pageWidth, paddingHorizontal: spacing.xxl },
  header: { minHeight: sizes.screenHeader, paddingTop: spacing.xl, paddingBottom: spacing.sm },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
  content: { gap: spacing.md, paddingTop: spacing.xs },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.xxl },
  footer: { paddingVertical: spacing.md, backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.border },
});
