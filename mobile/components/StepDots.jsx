import { View } from 'react-native';
import { useStyles } from '../src/theme';
import AppText from './AppText';
import Row from './Row';

/** Where a person is in a flow. `step` counts from 0. */
const StepDots = ({ step, count }) => {
    const styles = useStyles(stylesFor);
    return (
        <Row gap={6}>
            {Array.from({ length: count }, (unused, index) => (
                <View
                    key={index}
                    style={[
                        styles.dot,
                        index <= step && styles.reached,
                        index === step && styles.current,
                    ]}
                />
            ))}
            <AppText kind="label" style={styles.label}>
                Step {step + 1} of {count}
            </AppText>
        </Row>
    );
};

const stylesFor = palette => ({
    dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: palette.outline },
    reached: { backgroundColor: palette.purple },
    current: { width: 24 },
    label: { marginLeft: 6 },
});

export default StepDots;
