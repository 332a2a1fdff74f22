import { StyleSheet, View } from 'react-native';
import { AppText, Card, CheckMark, Glyph, Row } from '../../components';

export const BeforeAndAfter = ({ before, after }) => (
    <Row wrap gap={6}>
        <AppText tone="muted" style={styles.before}>
            {before}
        </AppText>
        <Glyph name="arrow-forward" size={16} tone="muted" />
        <AppText bold style={styles.after}>
            {after}
        </AppText>
    </Row>
);

/** One thing that a debrief proposes, which the seller can untick. `spoken` is for screen readers. */
const ProposalCard = ({ label, spoken, ticked, onPress, children }) => (
    <Card
        role="checkbox"
        label={`${label}: ${spoken}`}
        aria-checked={ticked}
        style={styles.card}
        onPress={onPress}
    >
        <CheckMark checked={ticked} />
        <View style={styles.content}>
            <AppText kind="label">{label}</AppText>
            {children}
        </View>
    </Card>
);

const styles = StyleSheet.create({
    card: { flexDirection: 'row', gap: 12 },
    content: { flex: 1, gap: 4 },
    before: { flexShrink: 1, textDecorationLine: 'line-through' },
    after: { flexShrink: 1 },
});

export default ProposalCard;
