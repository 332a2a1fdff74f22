import { AppText, Card } from '../../components';

/** One step of a cadence, to read. */
const StepCard = ({ index, dayOffset, subject, body, children }) => (
    <Card>
        <AppText kind="label">{`Step ${index + 1} · Day ${dayOffset}`}</AppText>
        <AppText kind="row" tone={subject ? 'text' : 'muted'}>
            {subject || (index ? 'In the first mail’s thread' : 'No subject')}
        </AppText>
        <AppText selectable>{body}</AppText>
        {children}
    </Card>
);

export default StepCard;
