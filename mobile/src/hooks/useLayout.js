import { useWindowDimensions } from 'react-native';

const TABLET_WIDTH = 600;

/** Phone or tablet, from the live window, so rotation and split screen are followed. */
export const useLayout = () => {
    const { width, height } = useWindowDimensions();
    return { width, height, isTablet: width >= TABLET_WIDTH };
};
