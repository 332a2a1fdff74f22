import BrokenLinkScreen from '../../screens/search/BrokenLinkScreen';
import SearchScreen from '../../screens/search/SearchScreen';
import SignalScreen from '../../screens/search/SignalScreen';

export const searchRoutes = {
    Search: SearchScreen,
    Signal: SignalScreen,
    BrokenLink: BrokenLinkScreen,
};
