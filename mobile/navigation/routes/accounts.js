import OpeningScreen from '../../screens/auth/OpeningScreen';
import SignInScreen from '../../screens/auth/SignInScreen';
import SignUpScreen from '../../screens/auth/SignUpScreen';
import SubscriptionRequiredScreen from '../../screens/auth/SubscriptionRequiredScreen';
import OnboardingScreen from '../../screens/onboarding/OnboardingScreen';
import SettingsScreen from '../../screens/settings/SettingsScreen';

export const signedOutRoutes = { SignIn: SignInScreen, SignUp: SignUpScreen };
export const openingRoutes = { Opening: OpeningScreen };
export const lapsedRoutes = { SubscriptionRequired: SubscriptionRequiredScreen };
export const onboardingRoutes = { Onboarding: OnboardingScreen };
export const accountRoutes = { Settings: SettingsScreen };
