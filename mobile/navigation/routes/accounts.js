import CodeSignInScreen from '../../screens/auth/CodeSignInScreen';
import OpeningScreen from '../../screens/auth/OpeningScreen';
import ResetPasswordScreen from '../../screens/auth/ResetPasswordScreen';
import SignInScreen from '../../screens/auth/SignInScreen';
import SignUpScreen from '../../screens/auth/SignUpScreen';
import SubscriptionRequiredScreen from '../../screens/auth/SubscriptionRequiredScreen';
import OnboardingScreen from '../../screens/onboarding/OnboardingScreen';
import CompanySettingsFormScreen from '../../screens/settings/CompanySettingsFormScreen';
import CompanySettingsScreen from '../../screens/settings/CompanySettingsScreen';
import DeletionScreen from '../../screens/settings/DeletionScreen';
import ProfileScreen from '../../screens/settings/ProfileScreen';
import SettingsScreen from '../../screens/settings/SettingsScreen';
import TeamScreen from '../../screens/settings/TeamScreen';

export const signedOutRoutes = {
    SignIn: SignInScreen,
    SignUp: SignUpScreen,
    CodeSignIn: CodeSignInScreen,
    ResetPassword: ResetPasswordScreen,
};
export const openingRoutes = { Opening: OpeningScreen };
export const lapsedRoutes = {
    SubscriptionRequired: SubscriptionRequiredScreen,
    Deletion: DeletionScreen,
};
export const onboardingRoutes = { Onboarding: OnboardingScreen };
export const accountRoutes = {
    Settings: SettingsScreen,
    Profile: ProfileScreen,
    CompanySettings: CompanySettingsScreen,
    CompanySettingsForm: CompanySettingsFormScreen,
    Team: TeamScreen,
    Deletion: DeletionScreen,
};
