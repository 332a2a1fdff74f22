import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, useState } from 'react';
import { screensEnabled } from 'react-native-screens';
import { useSession } from '../src/context/SessionContext';
import { usePalette } from '../src/theme';
import { linking } from './linking';
import LinkOpener from './LinkOpener';
import { routesByPhase } from './routes';
import { screenLayout } from './screenLayout';

const Stack = createStackNavigator();

// Each screen draws its own header through Page.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
const DOCUMENT_TITLE = { enabled: false };

// With this, going to another record of the same kind opens a new screen.
const recordIdOf = ({ params }) => params?.id;

const navigationThemeOf = palette => ({
    ...DefaultTheme,
    dark: palette.dark,
    colors: {
        primary: palette.blue,
        background: palette.page,
        card: palette.card,
        text: palette.text,
        border: palette.border,
        notification: palette.error,
    },
});

const PhaseStack = ({ phase, link }) => {
    const palette = usePalette();
    const theme = useMemo(() => navigationThemeOf(palette), [palette]);
    const [mounted, setMounted] = useState(false);
    const routes = routesByPhase[phase];
    const takesLinks = phase === 'ready';

    return (
        <NavigationContainer
            theme={theme}
            documentTitle={DOCUMENT_TITLE}
            linking={takesLinks ? linking : undefined}
            initialState={{ routes: [{ name: Object.keys(routes)[0] }] }}
            onReady={() => setMounted(true)}
        >
            <BottomSheetModalProvider>
                <Stack.Navigator
                    screenOptions={SCREEN_OPTIONS}
                    screenLayout={screenLayout}
                    // Without native screens a detached one has no size, and its lists draw every row.
                    detachInactiveScreens={screensEnabled()}
                >
                    {Object.entries(routes).map(([name, component]) => (
                        <Stack.Screen
                            key={name}
                            name={name}
                            component={component}
                            getId={recordIdOf}
                        />
                    ))}
                </Stack.Navigator>
                {takesLinks && mounted && <LinkOpener link={link} />}
            </BottomSheetModalProvider>
        </NavigationContainer>
    );
};

/**
 * One stack. Only the screens of the session's phase exist, so nothing else can be reached, and
 * `link` waits until the phase is 'ready'. A screen renders when it is first opened.
 */
const AppNavigator = ({ link }) => {
    const { phase } = useSession();
    return <PhaseStack key={phase} phase={phase} link={link} />;
};

export default AppNavigator;
