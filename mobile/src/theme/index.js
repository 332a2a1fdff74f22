import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

export const GUTTER = 16;
export const TOUCH_SIZE = 44;

/** Text follows the reader's text size up to this factor. */
export const MOST_TEXT_GROWTH = 2;

/** Centres content and keeps its lines readable on a tablet. */
export const readable = { width: '100%', maxWidth: 720, alignSelf: 'center' };

/** The same for content in two columns. */
export const spread = { ...readable, maxWidth: 1200 };

/** A colour at 10% strength. */
export const tint = colour => `${colour}1a`;

export const LookContext = createContext(null);

/** `{ palette, choice, choose }`, where the choice is 'system', 'light' or 'dark'. */
export const useLook = () => useContext(LookContext);

export const usePalette = () => useLook().palette;

const sheets = new WeakMap();

/** The styles that a file's `stylesFor(palette)` gives, built once per palette. */
export const useStyles = stylesFor => {
    const palette = usePalette();
    const built = sheets.get(stylesFor) ?? sheets.set(stylesFor, new Map()).get(stylesFor);
    return (
        built.get(palette) ?? built.set(palette, StyleSheet.create(stylesFor(palette))).get(palette)
    );
};
