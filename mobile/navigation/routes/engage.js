import DraftScreen from '../../screens/engage/DraftScreen';

export const engageRoutes = { Draft: DraftScreen };
