import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { showErrorToast } from "@/lib/feedback/toast";
import type { DevEnvironment } from "../dev-environment";
import { signInAsTestLogin, TEST_LOGINS, type TestLogin } from "../test-logins";
import { PanelButton } from "./panel-button";

export function LoginControls({ runtime, gps }: DevEnvironment): ReactNode {
  const signIn = useMutation({
    mutationFn(login: TestLogin) {
      gps.setAccessLevel("always");
      return signInAsTestLogin(runtime, login);
    },
    onError: showErrorToast,
  });
  return (
    <>
      {TEST_LOGINS.map((login) => (
        <PanelButton
          key={login.email}
          label={login.label}
          disabled={signIn.isPending}
          onPress={() => signIn.mutate(login)}
        />
      ))}
      <PanelButton
        label="Inbox"
        onPress={() => window.open(`${runtime.services.apiUrl}/dev/inbox`)}
      />
    </>
  );
}
