import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Glyph } from '../components';
import CoachScreen from '../screens/coach/CoachScreen';
import CopilotScreen from '../screens/copilot/CopilotScreen';
import EngageScreen from '../screens/engage/EngageScreen';
import PipelineScreen from '../screens/pipeline/PipelineScreen';
import ScoutScreen from '../screens/scout/ScoutScreen';
import { useTodayItems } from '../src/api/today';
import { usePalette } from '../src/theme';

const Tabs = createBottomTabNavigator();

const BAR_HEIGHT = 70;
const MAX_BADGE = 99;

const tab = (label, icon) => ({
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused }) => <Glyph name={icon} size={24} tone={focused ? 'blue' : 'muted'} />,
});

const TabsNavigator = () => {
    const palette = usePalette();
    const { bottom } = useSafeAreaInsets();
    const { count, hasMore } = useTodayItems();
    const badge =
        hasMore || count > MAX_BADGE ? `${Math.min(count, MAX_BADGE)}+` : count || undefined;
    return (
        <Tabs.Navigator
            screenOptions={{
                headerShown: false,
                tabBarHideOnKeyboard: true,
                tabBarLabelPosition: 'below-icon',
                tabBarInactiveTintColor: palette.muted,
                tabBarLabelStyle: { fontSize: 11, fontWeight: '600' },
                tabBarBadgeStyle: { color: palette.onFill, fontSize: 11, fontWeight: '700' },
                tabBarStyle: {
                    height: BAR_HEIGHT + bottom,
                    paddingTop: 8,
                    paddingBottom: bottom + 6,
                },
            }}
        >
            <Tabs.Screen name="Coach" component={CoachScreen} options={tab('Coach', 'home')} />
            <Tabs.Screen name="Scout" component={ScoutScreen} options={tab('Scout', 'telescope')} />
            <Tabs.Screen
                name="Pipeline"
                component={PipelineScreen}
                options={tab('Pipeline', 'podium')}
            />
            <Tabs.Screen
                name="Engage"
                component={EngageScreen}
                options={{ ...tab('Engage', 'paper-plane'), tabBarBadge: badge }}
            />
            <Tabs.Screen
                name="Copilot"
                component={CopilotScreen}
                options={tab('Copilot', 'sparkles')}
            />
        </Tabs.Navigator>
    );
};

export default TabsNavigator;
