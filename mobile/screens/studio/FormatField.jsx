import { View } from 'react-native';
import { DOCUMENT_KIND_LABELS, GENERATED_FORMATS } from '@tackline/domain';
import { AppText, Card, FieldFrame, Glyph, IconTile, Row } from '../../components';
import { useStyles } from '../../src/theme';
import { tileOf } from './documentLooks';

const HINTS = {
    podcast: 'Two speakers',
    white_paper: 'About 1,200 words',
    blog: 'About 700 words',
    outreach: 'Opens as a draft',
};

const FormatField = ({ value, onChange, ...frame }) => {
    const styles = useStyles(stylesFor);
    return (
        <FieldFrame {...frame}>
            <View role="radiogroup" aria-label={frame.label} style={styles.grid}>
                {GENERATED_FORMATS.map(kind => (
                    <Card
                        key={kind}
                        role="radio"
                        label={DOCUMENT_KIND_LABELS[kind]}
                        aria-checked={kind === value}
                        style={[styles.format, kind === value && styles.chosen]}
                        onPress={() => onChange(kind)}
                    >
                        <Row style={styles.top}>
                            <IconTile {...tileOf({ kind })} size={36} />
                            {kind === value && (
                                <Glyph name="checkmark-circle" size={22} tone="blue" />
                            )}
                        </Row>
                        <AppText kind="row">{DOCUMENT_KIND_LABELS[kind]}</AppText>
                        <AppText kind="small">{HINTS[kind]}</AppText>
                    </Card>
                ))}
            </View>
        </FieldFrame>
    );
};

const stylesFor = palette => ({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
    format: { flexGrow: 1, flexBasis: '40%', gap: 2 },
    chosen: { borderColor: palette.blue, boxShadow: `0 0 0 1px ${palette.blue}` },
    top: { justifyContent: 'space-between', marginBottom: 6 },
});

export default FormatField;
