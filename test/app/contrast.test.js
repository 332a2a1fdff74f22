import { tint } from '../../mobile/src/theme';
import {
    darkPalette,
    INITIALS_FILLS,
    INITIALS_INK,
    lightPalette,
} from '../../mobile/src/theme/palettes';

const COLOURS = ['purple', 'blue', 'success', 'warning', 'error', 'indigo'];
const INKS = ['text', 'secondary', 'muted', ...COLOURS];

/** The colour of layers such as '#ffffff', '#6200ee1a', bottom first. */
const flatten = layers =>
    layers
        .map(hex => hex.match(/\w\w/g).map(pair => parseInt(pair, 16) / 255))
        .reduce((under, over) => under.map((value, at) => value + (over[at] - value) * over[3]));

const luminance = layers => {
    const [red, green, blue] = flatten(layers).map(value =>
        value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const isTooFaint = ([ink, ...ground]) => {
    const levels = [luminance([ink]) + 0.05, luminance(ground) + 0.05];
    return !(Math.max(...levels) / Math.min(...levels) >= 4.5);
};

test.each([
    ['light', lightPalette],
    ['dark', darkPalette],
])('all %s text has a contrast of 4.5, on every tint too', (name, palette) => {
    const { page, card, input, border, text, secondary, onFill, ownBubble, otherBubble } = palette;
    const tints = COLOURS.flatMap(tone => [page, card].map(base => [base, tint(palette[tone])]));
    const pairs = [
        ...INKS.flatMap(ink =>
            [[page], [card], [input], ...tints].map(ground => [palette[ink], ...ground]),
        ),
        ...COLOURS.map(tone => [onFill, palette[tone]]),
        ...INITIALS_FILLS.map(fill => [INITIALS_INK, fill]),
        [text, ownBubble],
        [text, otherBubble],
        [secondary, border],
    ];
    expect(pairs.filter(isTooFaint)).toEqual([]);
});
