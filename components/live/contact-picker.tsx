import { useQuery } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { SearchField } from "@/components/routes/search-field";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { LoadingState } from "@/components/ui/loading-state";
import { Screen, SCROLL_CONTENT_STYLE } from "@/components/ui/screen";
import { useUser } from "@/hooks/use-account";
import { useServices } from "@/hooks/use-runtime";
import { showErrorToast } from "@/lib/feedback/toast";
import { getErrorMessage } from "@/lib/i18n/error-message";
import {
  createContactList,
  filterContacts,
  type ListedContact,
} from "@/lib/live/contact-list";
import { navigateBack } from "@/lib/navigation/navigate-back";
import type { ContactsService } from "@/lib/platform/contacts";
import { ContactRow } from "./contact-row";

function ContactList({
  sessionId,
  contacts,
}: {
  sessionId: string;
  contacts: ListedContact[];
}): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  return (
    <View style={styles.content}>
      <SearchField
        label={t("live.contacts.search")}
        value={query}
        onChangeText={setQuery}
      />
      <Card isFlush style={styles.card}>
        <FlatList
          data={filterContacts(contacts, query)}
          keyExtractor={({ email }) => email}
          renderItem={({ item }) => (
            <ContactRow sessionId={sessionId} contact={item} />
          )}
          ListEmptyComponent={
            <EmptyState
              icon="account-search-outline"
              title={t("live.contacts.noMatchTitle")}
              message={t("live.contacts.noMatchMessage")}
              action={{
                label: t("live.contacts.typeAddress"),
                onPress: navigateBack,
              }}
            />
          }
          keyboardShouldPersistTaps="handled"
          style={styles.list}
        />
      </Card>
    </View>
  );
}

/** Explains and requests access to the address book, and then lists its e-mail addresses. */
export function ContactPicker({
  sessionId,
  service,
}: {
  sessionId: string;
  service: ContactsService;
}): ReactNode {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const user = useUser();
  const { data, error, refetch } = useQuery({
    queryKey: ["contacts"],
    gcTime: 0,
    async queryFn() {
      const access = await service.getAccess();
      const entries = access === "granted" ? await service.listContacts() : [];
      const contacts = createContactList(entries).filter(
        ({ email }) => email !== user.email,
      );
      return { access, contacts };
    },
  });
  const contacts = data?.contacts ?? [];

  function renderEmptyState(): ReactNode {
    if (error) {
      return (
        <EmptyState
          icon="alert-circle-outline"
          title={t("live.contacts.loadFailed")}
          message={getErrorMessage(error)}
          action={{ label: t("common.retry"), onPress: refetch }}
        />
      );
    }
    if (!data) return <LoadingState />;
    if (data.access === "undetermined") {
      return (
        <EmptyState
          icon="contacts-outline"
          title={t("live.contacts.accessTitle")}
          message={t("live.contacts.accessMessage")}
          action={{
            label: t("live.contacts.allow"),
            onPress: () =>
              service.requestAccess().then(() => refetch(), showErrorToast),
          }}
        />
      );
    }
    const cause = data.access === "denied" ? "denied" : "empty";
    return (
      <EmptyState
        icon="account-off-outline"
        title={t(`live.contacts.${cause}Title`)}
        message={t(`live.contacts.${cause}Message`)}
        action={
          cause === "denied" && openSystemSettings
            ? { label: t("common.openSettings"), onPress: openSystemSettings }
            : { label: t("live.contacts.typeAddress"), onPress: navigateBack }
        }
      />
    );
  }

  return (
    <Screen
      kind="stack"
      title={t("live.contacts.title")}
      isScrollable={contacts.length === 0}
    >
      {contacts.length > 0 ? (
        <ContactList sessionId={sessionId} contacts={contacts} />
      ) : (
        renderEmptyState()
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...SCROLL_CONTENT_STYLE, flexShrink: 1 },
  card: { flexShrink: 1 },
  // Each row draws a divider above itself; the card clips the first one.
  list: { flexGrow: 0, marginTop: -1 },
});
