import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { usePalette } from '../../src/theme';

/** A course that tacks upwind to its mark. */
const BrandMark = ({ size = 64 }) => {
    const { purple, onFill } = usePalette();
    return (
        <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
            <Rect width={64} height={64} rx={16} fill={purple} />
            <Path
                d="M17 49 41 39 23 29 36 22"
                fill="none"
                stroke={onFill}
                strokeWidth={5}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
            <Circle cx={45} cy={17} r={4.5} fill={onFill} />
        </Svg>
    );
};

export default BrandMark;
