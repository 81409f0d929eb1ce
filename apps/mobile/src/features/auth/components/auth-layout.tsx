import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { LanguageControl } from "@/components/language-control";
import { Button, Card, Column, Text, Wordmark } from "@/components/ui";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { colors, spacing } from "@/theme/tokens";

type Props = { title: string; children: ReactNode };

export function AuthLayout({ title, children }: Props): ReactNode {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  return (
    <SafeAreaView style={styles.page}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Column gap="xs">
            <View role="heading" aria-level={1}>
              <Wordmark />
            </View>
            <Text color={colors.muted}>{t("auth.tagline")}</Text>
          </Column>
          <Card title={title}>{children}</Card>
          <Column gap="xs">
            <LanguageControl />
            <Button variant="plain" label={t("privacy.title")} onPress={() => openScreen("Privacy")} />
          </Column>
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  content: {
    flexGrow: 1,
    alignSelf: "center",
    justifyContent: "center",
    gap: spacing.xl,
    width: "100%",
    maxWidth: 440,
    padding: spacing.xl,
  },
});
