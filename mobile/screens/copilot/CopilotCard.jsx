import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { QUICK_ACTIONS } from '@tackline/domain';
import { ActionButton, Card, Chip, ChipCloud } from '../../components';
import { QUICK_ACTION_LOOKS } from './quickActionLooks';

/** What the copilot can do for one record, on that record's page. Its children are more chips. */
const CopilotCard = ({ type, id, children }) => {
    const navigation = useNavigation();
    const chat = action => navigation.push('Chat', { contextType: type, contextId: id, action });
    return (
        <Card style={styles.card}>
            <ActionButton compact icon="sparkles" title="Ask copilot" onPress={chat} />
            <ChipCloud>
                {children}
                {Object.entries(QUICK_ACTIONS)
                    .filter(([, preset]) => preset.type === type)
                    .map(([action, { label }]) => (
                        <Chip
                            key={action}
                            text={label}
                            icon={QUICK_ACTION_LOOKS[action].icon}
                            grow
                            onPress={() => chat(action)}
                        />
                    ))}
            </ChipCloud>
        </Card>
    );
};

const styles = StyleSheet.create({ card: { padding: 10, paddingBottom: 6, gap: 4 } });

export default CopilotCard;
