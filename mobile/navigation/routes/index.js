import TabsNavigator from '../TabsNavigator';
import {
    accountRoutes,
    lapsedRoutes,
    onboardingRoutes,
    openingRoutes,
    signedOutRoutes,
} from './accounts';
import { copilotRoutes } from './copilot';
import { engageRoutes } from './engage';
import { pipelineRoutes } from './pipeline';
import { scoutRoutes } from './scout';
import { searchRoutes } from './search';
import { studioRoutes } from './studio';
import { transferRoutes } from './transfer';

/** Route name → screen, for each phase of the session. The first one opens. */
export const routesByPhase = {
    signedOut: signedOutRoutes,
    opening: openingRoutes,
    lapsed: lapsedRoutes,
    onboarding: onboardingRoutes,
    ready: {
        Tabs: TabsNavigator,
        ...accountRoutes,
        ...copilotRoutes,
        ...engageRoutes,
        ...pipelineRoutes,
        ...scoutRoutes,
        ...searchRoutes,
        ...studioRoutes,
        ...transferRoutes,
    },
};
