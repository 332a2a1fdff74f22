import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { QUICK_ACTIONS } from '@tackline/domain';
import { AppText, Card, IconTile, Tappable } from '../../components';
import { useLayout } from '../../src/hooks/useLayout';
import { QUICK_ACTION_LOOKS } from '../copilot/quickActionLooks';

// Five fit across the smallest phone. With larger text they wrap.
const TILE_WIDTH = 54;

const QuickActions = () => {
    const navigation = useNavigation();
    const { fontScale } = useLayout();
    return (
        <Card role="group" aria-label="Quick actions" style={styles.card}>
            {Object.entries(QUICK_ACTIONS).map(([action, { label }]) => (
                <Tappable
                    key={action}
                    label={label}
                    style={[styles.tile, { flexBasis: TILE_WIDTH * fontScale }]}
                    onPress={() => navigation.navigate('Chat', { action })}
                >
                    <IconTile {...QUICK_ACTION_LOOKS[action]} size={44} />
                    <AppText center style={styles.label}>
                        {label.replace(' ', '\n')}
                    </AppText>
                </Tappable>
            ))}
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: 6 },
    tile: { flexGrow: 1, alignItems: 'center', gap: 6, paddingVertical: 6 },
    label: { fontSize: 12, lineHeight: 15, fontWeight: '600' },
});

export default QuickActions;
