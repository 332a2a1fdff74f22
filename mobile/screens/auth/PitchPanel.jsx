import { View } from 'react-native';
import { AppText, Glyph, Row } from '../../components';
import { GUTTER, useStyles } from '../../src/theme';

const PROMISES = {
    telescope: 'Find the accounts that fit, and see why',
    podium: 'Move deals forward, even with no signal',
    'paper-plane': 'Send each follow-up on the day it’s due',
    sparkles: 'Walk into every meeting briefed',
};

/** What Tackline is for, beside the sign-in forms on a wide screen. */
const PitchPanel = () => {
    const styles = useStyles(stylesFor);
    return (
        <View style={styles.panel}>
            <AppText kind="label" tone="onFill">
                Tackline
            </AppText>
            <AppText kind="title" tone="onFill" maxFontSizeMultiplier={1.2} style={styles.headline}>
                Keep every deal on course.
            </AppText>
            {Object.entries(PROMISES).map(([icon, text]) => (
                <Row key={icon} gap={14}>
                    <Glyph name={icon} size={24} tone="onFill" />
                    <AppText kind="row" tone="onFill" grow>
                        {text}
                    </AppText>
                </Row>
            ))}
        </View>
    );
};

const stylesFor = palette => ({
    panel: {
        width: '42%',
        justifyContent: 'center',
        gap: 18,
        margin: GUTTER,
        padding: 44,
        borderRadius: 24,
        backgroundColor: palette.purple,
    },
    headline: { fontSize: 40, lineHeight: 46, marginBottom: 14 },
});

export default PitchPanel;
