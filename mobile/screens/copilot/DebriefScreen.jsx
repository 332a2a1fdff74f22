import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { debriefSchema } from '@tackline/domain';
import { ListCard, RecordGate } from '../../components';
import { useDeal } from '../../src/api/deals';
import { useLeaveGuard } from '../../src/hooks/useLeaveGuard';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { RECORD_KINDS } from '../../src/utils/recordKinds';
import DebriefReview from './DebriefReview';
import DebriefWords from './DebriefWords';

const { icon, tone, describe } = RECORD_KINDS.opportunity;

const Debrief = ({ deal }) => {
    const form = useSchemaForm(debriefSchema, { text: '' });
    const text = useWatch({ control: form.control, name: 'text' });
    const [proposal, setProposal] = useState(null);
    const navigation = useNavigation();
    const saved = useRef(false);
    useLeaveGuard(Boolean(text.trim()), () => saved.current);

    const onSaved = () => {
        saved.current = true;
        navigation.goBack();
    };
    const heading = (
        <ListCard icon={icon} tone={tone} title={deal.name} subtitle={describe(deal)} />
    );
    const step = { deal, heading, onSaved };
    return proposal ? (
        <DebriefReview {...step} proposal={proposal} onBack={() => setProposal(null)} />
    ) : (
        <DebriefWords {...step} form={form} text={text} onProposal={setProposal} />
    );
};

const DebriefScreen = ({ route }) => (
    <RecordGate title="Debrief" result={useDeal(route.params.id)}>
        {deal => <Debrief deal={deal} />}
    </RecordGate>
);

export default DebriefScreen;
