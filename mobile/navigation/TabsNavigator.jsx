import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Glyph } from '../components';
import CoachScreen from '../screens/coach/CoachScreen';
import CopilotScreen from '../screens/copilot/CopilotScreen';
import EngageScreen from '../screens/engage/EngageScreen';
import PipelineScreen from '../screens/pipeline/PipelineScreen';
import ScoutScreen from '../screens/scout/ScoutScreen';
import { useTodayItems } from '../src/api/today';
import { usePalette } from '../src/theme';
import DrawnAhead from './DrawnAhead';
import { screenLayout } from './screenLayout';

const Tabs = createBottomTabNavigator();

const BAR_HEIGHT = 70;
const MAX_BADGE = 99;

// The launch comes first, and then the tabs one by one, the most used first.
const DRAW_AFTER_MS = { Pipeline: 600, Engage: 900, Scout: 1200, Copilot: 1500 };

const tabLayout = ({ route, navigation, children }) =>
    screenLayout({
        navigation,
        children: <DrawnAhead delayMs={DRAW_AFTER_MS[route.name]}>{children}</DrawnAhead>,
    });

const tab = (label, icon) => ({
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused }) => <Glyph name={icon} size={24} tone={focused ? 'blue' : 'muted'} />,
});

/** The count follows the label, so that a screen reader says what the eye sees, in that order. */
const withCount = (label, count) => ({
    tabBarAccessibilityLabel: `${label}. ${count} to do today`,
    tabBarLabel: ({ focused }) => (
        <>
            <AppText
                tone={focused ? 'blue' : 'muted'}
                allowFontScaling={false}
                style={styles.label}
            >
                {label}
            </AppText>
            <Badge size={18} allowFontScaling={false} style={styles.badge}>
                {count}
            </Badge>
        </>
    ),
});

const TabScreens = memo(({ badge }) => {
    const palette = usePalette();
    const { bottom } = useSafeAreaInsets();

    return (
        <Tabs.Navigator
            screenLayout={tabLayout}
            screenOptions={{
                headerShown: false,
                lazy: false,
                tabBarHideOnKeyboard: true,
                tabBarLabelPosition: 'below-icon',
                tabBarInactiveTintColor: palette.muted,
                tabBarAllowFontScaling: false,
                tabBarLabelStyle: styles.label,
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
                options={{
                    ...tab('Engage', 'paper-plane'),
                    ...(badge && withCount('Engage', badge)),
                }}
            />
            <Tabs.Screen
                name="Copilot"
                component={CopilotScreen}
                options={tab('Copilot', 'sparkles')}
            />
        </Tabs.Navigator>
    );
});

const TabsNavigator = () => {
    const { count, hasMore } = useTodayItems();
    const cut = hasMore || count > MAX_BADGE;
    return <TabScreens badge={cut ? `${Math.min(count, MAX_BADGE)}+` : count} />;
};

const styles = StyleSheet.create({
    label: { fontFamily: 'System', fontSize: 11, lineHeight: 14, fontWeight: '600' },
    badge: { position: 'absolute', top: 0, left: '54%', fontSize: 11, fontWeight: '700' },
});

export default TabsNavigator;
