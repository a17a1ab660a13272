import { useContext, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CodeForm } from "@/components/account/code-form";
import { EmailForm } from "@/components/account/email-form";
import { LoopIllustration } from "@/components/account/loop-illustration";
import { PendingWatchNotice } from "@/components/live/pending-watch-notice";
import { AppText } from "@/components/ui/app-text";
import { Logo } from "@/components/ui/logo";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { WorkoutBar } from "@/components/workout/workout-bar";
import { SPACING } from "@/constants/layout";
import { AccountContext } from "@/hooks/use-account";
import { getUser } from "@/lib/account/records";

export default function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const expiredAccount = useContext(AccountContext);
  const expiredEmail = expiredAccount && getUser(expiredAccount).email;
  const [{ email, isCodeSent }, setProgress] = useState({
    email: expiredEmail ?? "",
    isCodeSent: false,
  });
  return (
    <Screen kind="stack">
      <View style={[styles.content, !isCodeSent && styles.centered]}>
        <WorkoutBar isCard />
        {!isCodeSent && <LoopIllustration />}
        <View style={styles.brand}>
          <Logo size={52} />
          <AppText
            role="heading"
            variant={isCodeSent ? "title" : "display"}
            maxFontSizeMultiplier={1.2}
          >
            {t(isCodeSent ? "account.signIn.codeTitle" : "common.appName")}
          </AppText>
        </View>
        <AppText color="mutedText">
          {isCodeSent
            ? t("account.signIn.codeSent", { email })
            : t("account.signIn.tagline")}
        </AppText>
        {isCodeSent ? (
          <CodeForm
            email={email}
            onChangeEmail={() => setProgress({ email, isCodeSent: false })}
          />
        ) : (
          <>
            {expiredEmail !== null && (
              <Notice
                tone="warning"
                message={t("account.signIn.expired", { email: expiredEmail })}
              />
            )}
            <PendingWatchNotice />
            <EmailForm
              initialEmail={email}
              onCodeSent={(sentEmail) =>
                setProgress({ email: sentEmail, isCodeSent: true })
              }
            />
          </>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.gutter,
    paddingVertical: SPACING.sm,
    width: "100%",
    maxWidth: 420,
    alignSelf: "center",
  },
  brand: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  centered: { justifyContent: "center" },
});
