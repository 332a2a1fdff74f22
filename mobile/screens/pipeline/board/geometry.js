import { GUTTER } from '../../../src/theme';

export const COLUMN_GAP = 10;
export const COLUMN_PADDING = 6;
export const CARD_GAP = 6;

const NARROWEST_COLUMN = 232;
const WIDEST_COLUMN = 400;
const CARD_TEXT_HEIGHT = 80;
const CARD_FRAME_HEIGHT = 26;
const EDGE_WIDTH = 80;
const EDGE_POINTS_PER_MS = 1.1;

/** Columns and cards have fixed sizes, so that a drag and the lists need to measure nothing. */
export const boardGeometry = ({ width, height, fontScale }, columns) => {
    const share = (width - 2 * GUTTER + COLUMN_GAP) / columns - COLUMN_GAP;
    const columnWidth = Math.min(
        Math.max(share, NARROWEST_COLUMN * Math.max(1, fontScale)),
        WIDEST_COLUMN,
    );
    const stride = columnWidth + COLUMN_GAP;
    return {
        width,
        height,
        columns,
        columnWidth,
        stride,
        cardHeight: Math.ceil(CARD_TEXT_HEIGHT * fontScale) + CARD_FRAME_HEIGHT,
        maxScroll: Math.max(0, columns * stride - COLUMN_GAP + 2 * GUTTER - width),
    };
};

/** The index of the column at a distance from the board's left end, or -1 beyond the last one. */
export const columnAt = ({ stride, columns }, x) => {
    'worklet';
    const index = Math.max(0, Math.floor((x - GUTTER + COLUMN_GAP / 2) / stride));
    return x > columns * stride + 2 * GUTTER ? -1 : Math.min(index, columns - 1);
};

/** Where the board has scrolled to after a card was held at `x` for a time. Faster nearer the edge. */
export const edgeScrolled = ({ width, maxScroll }, offset, x, ms) => {
    'worklet';
    const depth = Math.max(0, x - (width - EDGE_WIDTH)) - Math.max(0, EDGE_WIDTH - x);
    const pull = Math.max(-1, Math.min(1, depth / EDGE_WIDTH));
    return Math.max(0, Math.min(maxScroll, offset + pull * EDGE_POINTS_PER_MS * ms));
};
