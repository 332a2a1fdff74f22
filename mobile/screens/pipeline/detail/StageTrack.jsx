import { memo } from 'react';
import { View } from 'react-native';
import { OPEN_STAGES, STAGE_LABELS } from '@tackline/domain';
import { AppText, Row } from '../../../components';
import { useStyles } from '../../../src/theme';

/** How far an open deal has come. Screen readers hear the stage from the pill above it. */
const StageTrack = ({ stage }) => {
    const styles = useStyles(stylesFor);
    return (
        <Row gap={4} aria-hidden>
            {OPEN_STAGES.map((each, index) => (
                <View key={each} style={styles.step}>
                    <View
                        style={[styles.bar, index <= OPEN_STAGES.indexOf(stage) && styles.reached]}
                    />
                    <AppText
                        kind="small"
                        tone={each === stage ? 'blue' : 'muted'}
                        bold={each === stage}
                        center
                        lines={1}
                        adjustsFontSizeToFit
                    >
                        {STAGE_LABELS[each]}
                    </AppText>
                </View>
            ))}
        </Row>
    );
};

const stylesFor = palette => ({
    step: { flex: 1, gap: 4 },
    bar: { height: 6, borderRadius: 3, backgroundColor: palette.border },
    reached: { backgroundColor: palette.blue },
});

export default memo(StageTrack);
