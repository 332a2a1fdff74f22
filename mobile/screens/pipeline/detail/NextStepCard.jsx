import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { formatNearDay, joinFacts } from '@tackline/domain';
import { ActionButton, Card, FactRow } from '../../../components';
import { useDealActions } from '../../../src/api/deals';
import { useFeedback } from '../../../src/context/FeedbackContext';
import { useSession } from '../../../src/context/SessionContext';

const NextStepCard = ({ deal, own }) => {
    const navigation = useNavigation();
    const { today } = useSession();
    const { attempt, notify } = useFeedback();
    const { completeNextStep } = useDealActions();
    const plan = () => navigation.navigate('NextStep', { id: deal.id });

    if (!deal.nextStep) {
        return (
            own && (
                <ActionButton look="dashed" icon="flag" title="Set the next step" onPress={plan} />
            )
        );
    }

    const finish = async () => {
        const undo = await completeNextStep(deal);
        notify('Step done', { action: { label: 'Undo', onPress: () => attempt(undo) } });
    };
    const tone = deal.nextStepDate < today ? 'warning' : 'blue';

    return (
        <Card stripe={tone} style={styles.card}>
            <View style={styles.step}>
                <FactRow
                    icon="flag"
                    tone={tone}
                    label={joinFacts(
                        'Next step',
                        deal.nextStepDate && formatNearDay(deal.nextStepDate, today),
                    )}
                    value={deal.nextStep}
                    onPress={own ? plan : undefined}
                />
            </View>
            {own && (
                <ActionButton look="soft" compact title="Done" onPress={() => attempt(finish)} />
            )}
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center' },
    step: { flex: 1 },
});

export default NextStepCard;
