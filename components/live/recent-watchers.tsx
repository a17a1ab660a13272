import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { Button } from "@/components/ui/button";
import { ListSection } from "@/components/ui/list-section";
import { useAccount } from "@/hooks/use-account";
import { usePublisherState } from "@/hooks/use-live-share";
import { showErrorToast } from "@/lib/feedback/toast";
import type { Contact } from "@/lib/platform/contacts";
import { ContactRow } from "./contact-row";

const MAX_ROW_COUNT = 5;

export function RecentWatchers({
  sessionId,
}: {
  sessionId: string;
}): ReactNode {
  const { t } = useTranslation();
  const { store, updateValues } = useAccount().live.recentWatchers;
  const { contacts } = useStore(store);
  const { invites } = usePublisherState();
  const isInvited = ({ email }: Contact): boolean =>
    invites.some((invite) => invite.email === email);
  // An invited row keeps its position, so that a double tap cannot invite the next person.
  const [listedContacts, setListedContacts] = useState(() =>
    contacts.filter((contact) => !isInvited(contact)).slice(0, MAX_ROW_COUNT),
  );
  const rows = listedContacts.filter(({ email }) =>
    contacts.some((contact) => contact.email === email),
  );
  if (rows.length === 0) return null;

  function clearContacts(): void {
    setListedContacts([]);
    updateValues({ contacts: contacts.filter(isInvited) }).catch(
      showErrorToast,
    );
  }

  return (
    <View>
      <ListSection title={t("live.invite.recent")}>
        {rows.map((contact) => (
          <ContactRow
            key={contact.email}
            sessionId={sessionId}
            contact={contact}
          />
        ))}
      </ListSection>
      <Button
        variant="text"
        label={t("live.invite.clearRecent")}
        onPress={clearContacts}
      />
    </View>
  );
}
