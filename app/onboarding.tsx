import type { Profile } from "@roundway/core/schemas/user";
import { useState, type ReactNode } from "react";
import {
  BackgroundLocationStep,
  LocationStep,
  PasskeyStep,
} from "@/components/onboarding/offer-steps";
import { ProfileStep } from "@/components/onboarding/profile-step";
import { useAccount } from "@/hooks/use-account";
import { useServices } from "@/hooks/use-runtime";
import { updateProfile } from "@/lib/account/records";
import { showErrorToast } from "@/lib/feedback/toast";

export default function OnboardingScreen(): ReactNode {
  const account = useAccount();
  const offerSteps = [
    LocationStep,
    BackgroundLocationStep,
    ...(useServices().passkeys ? [PasskeyStep] : []),
  ];
  const stepCount = offerSteps.length + 1;
  const [profile, setProfile] = useState<Profile | null>(null);
  const [offerIndex, setOfferIndex] = useState(0);
  if (!profile)
    return (
      <ProfileStep progress={{ step: 1, stepCount }} onDone={setProfile} />
    );

  const OfferStep = offerSteps[offerIndex];
  const handleDone = (): void => {
    if (offerIndex < offerSteps.length - 1) setOfferIndex(offerIndex + 1);
    // A stored weight completes onboarding, and the root stack then shows the tabs.
    else updateProfile(account, profile).catch(showErrorToast);
  };
  return (
    <OfferStep
      progress={{ step: offerIndex + 2, stepCount }}
      onDone={handleDone}
    />
  );
}
