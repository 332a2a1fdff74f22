import { memo } from 'react';
import { AppText, Card, Glyph, Row, Section } from '../../../components';
import { useDealHealth } from '../../../src/api/deals';
import { HEALTH_LOOKS } from '../stageLooks';

const ADVICE = {
    overdue: 'Set a date that you believe, or close it.',
    quiet: 'Get in touch, or note what has happened.',
    step_overdue: 'Do it, or move its date.',
    no_contact: 'Add the people who decide.',
    no_next_step: 'Agree on one, with a date.',
    one_contact: 'The deal stalls if they go quiet.',
};

const Finding = memo(({ icon, tone, reason, advice }) => (
    <Row gap={12}>
        <Glyph name={icon} tone={tone} />
        <AppText kind="small" grow>
            <AppText tone={tone} bold>
                {reason}
            </AppText>
            {'\n'}
            {advice}
        </AppText>
    </Row>
));

const HealthSection = ({ deal }) => {
    const risks = useDealHealth(deal);
    return (
        <Section title="Health">
            <Card>
                {risks.map(({ kind, reason }) => (
                    <Finding
                        key={kind}
                        reason={reason}
                        advice={ADVICE[kind]}
                        {...HEALTH_LOOKS[kind]}
                    />
                ))}
                {risks.length === 0 && (
                    <Finding
                        icon="checkmark-circle"
                        tone="success"
                        reason="On track"
                        advice="Worked on lately, with several contacts and a next step."
                    />
                )}
            </Card>
        </Section>
    );
};

export default HealthSection;
