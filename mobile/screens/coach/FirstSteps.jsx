import { useNavigation } from '@react-navigation/native';
import { Card, OptionRow, Section } from '../../components';

const STEPS = {
    Scout: {
        label: 'Find accounts',
        hint: 'See the companies that fit your ICP',
        icon: 'telescope',
        tone: 'purple',
    },
    OpportunityForm: {
        label: 'Add an opportunity',
        hint: 'Track a deal that is under way',
        icon: 'briefcase',
        tone: 'success',
    },
    Transfer: {
        label: 'Bring your CRM data',
        hint: 'Import a CSV or Excel file',
        icon: 'swap-vertical',
    },
    CadenceForm: {
        label: 'Write a cadence',
        hint: 'Follow up until they reply',
        icon: 'layers',
        tone: 'indigo',
    },
};

/** Takes the place of the next best actions while a seller has nothing to work on. */
const FirstSteps = () => {
    const navigation = useNavigation();
    return (
        <Section title="Fill your pipeline">
            <Card flush>
                {Object.entries(STEPS).map(([route, step]) => (
                    <OptionRow
                        key={route}
                        opens
                        onPress={() => navigation.navigate(route, {})}
                        {...step}
                    />
                ))}
            </Card>
        </Section>
    );
};

export default FirstSteps;
