import { useCallback, useEffect, useMemo, useState } from 'react';
import { Appearance, StatusBar, useColorScheme } from 'react-native';
import { DefaultTheme, PaperProvider } from 'react-native-paper';
import { useServices } from '../context/ServicesContext';
import { LookContext } from './index';
import { darkPalette, lightPalette } from './palettes';

const STORAGE_KEY = 'theme';

const paperThemeOf = palette => ({
    ...DefaultTheme,
    dark: palette.dark,
    colors: {
        ...DefaultTheme.colors,
        primary: palette.purple,
        onPrimary: palette.onFill,
        background: palette.page,
        surface: palette.card,
        surfaceVariant: palette.border,
        onSurface: palette.text,
        onSurfaceVariant: palette.secondary,
        outline: palette.outline,
        error: palette.error,
        onError: palette.onFill,
        backdrop: palette.scrim,
    },
});

/** Draws nothing until the stored choice is known, so the wrong theme never flashes. */
const LookProvider = ({ children }) => {
    const { storage, crashes } = useServices();
    const system = useColorScheme();
    const [choice, setChoice] = useState(null);
    const palette = (choice === 'system' ? system : choice) === 'dark' ? darkPalette : lightPalette;

    useEffect(() => {
        storage.getItem(STORAGE_KEY).then(
            stored => setChoice(stored ?? 'system'),
            () => setChoice('system'),
        );
    }, [storage]);

    // The keyboard, pickers and share sheet follow this. A browser has no such setting.
    useEffect(() => {
        if (choice) {
            Appearance.setColorScheme?.(choice === 'system' ? 'unspecified' : choice);
        }
    }, [choice]);

    const choose = useCallback(
        next => {
            setChoice(next);
            storage.setItem(STORAGE_KEY, next).catch(crashes.report);
        },
        [storage, crashes],
    );

    const look = useMemo(() => ({ palette, choice, choose }), [palette, choice, choose]);
    const paperTheme = useMemo(() => paperThemeOf(palette), [palette]);

    return choice ? (
        <LookContext value={look}>
            <StatusBar barStyle={palette.dark ? 'light-content' : 'dark-content'} />
            <PaperProvider theme={paperTheme}>{children}</PaperProvider>
        </LookContext>
    ) : null;
};

export default LookProvider;
