import { useWindowDimensions } from 'react-native';

const TABLET_WIDTH = 600;
const TWO_COLUMNS_WIDTH = 800;
const LARGE_TEXT_SCALE = 1.15;

/**
 * Phone or tablet, from the live window, so rotation and split screen are followed. `columns` is
 * how many phone-wide columns fit at the reader's text size.
 */
export const useLayout = () => {
    const { width, height, fontScale } = useWindowDimensions();
    return {
        width,
        height,
        fontScale,
        largeText: fontScale > LARGE_TEXT_SCALE,
        isTablet: width >= TABLET_WIDTH,
        columns: width >= TWO_COLUMNS_WIDTH * Math.max(1, fontScale) ? 2 : 1,
    };
};
