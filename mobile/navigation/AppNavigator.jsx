import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { useSession } from '../src/context/SessionContext';
import { usePalette } from '../src/theme';
import { routesByPhase } from './routes';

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

/** One stack. Only the screens of the session's phase exist, so nothing else can be reached. */
const AppNavigator = () => {
    const { phase } = useSession();
    const palette = usePalette();
    const theme = useMemo(() => navigationThemeOf(palette), [palette]);

    return (
        <NavigationContainer theme={theme} documentTitle={DOCUMENT_TITLE}>
            <BottomSheetModalProvider>
                <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
                    {Object.entries(routesByPhase[phase]).map(([name, component]) => (
                        <Stack.Screen
                            key={name}
                            navigationKey={phase}
                            name={name}
                            component={component}
                            getId={recordIdOf}
                        />
                    ))}
                </Stack.Navigator>
            </BottomSheetModalProvider>
        </NavigationContainer>
    );
};

export default AppNavigator;
