import { router } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { ContactPicker } from "@/components/live/contact-picker";
import { usePublisherState } from "@/hooks/use-live-share";
import { useServices } from "@/hooks/use-runtime";

export default function ContactsScreen(): ReactNode {
  const { contacts } = useServices();
  const { session } = usePublisherState();
  useEffect(() => {
    if (!session || !contacts) router.dismissTo("/share-live");
  }, [contacts, session]);
  return (
    session &&
    contacts && <ContactPicker sessionId={session.id} service={contacts} />
  );
}
