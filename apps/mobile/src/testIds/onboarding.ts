export const onboardingIds = {
  skip: "onboarding.skip",
  back: "onboarding.back",
  next: "onboarding.next",
  location: "onboarding.location",
  bluetooth: "onboarding.bluetooth",
};
