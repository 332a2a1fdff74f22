import { clipText } from '@tackline/domain';
import { Card, FactRow, Notice, Page, RecordGate, ScrollBody, Section } from '../../components';
import { useMemberNames, useTeam } from '../../src/api/team';
import { useSession } from '../../src/context/SessionContext';

const TITLE = 'Company';

const CompanyFacts = ({ team, navigation }) => {
    const mayEdit = useSession().user.role === 'owner';
    const nameOf = useMemberNames();
    const opener = route => (mayEdit ? () => navigation.navigate(route) : undefined);
    const edit = opener('CompanySettingsForm');
    const fact = { blank: 'Not set', onPress: edit };

    return (
        <Page title={TITLE} actions={[mayEdit && { icon: 'create', label: 'Edit', onPress: edit }]}>
            <ScrollBody>
                {!mayEdit && (
                    <Notice
                        icon="lock-closed"
                        text={`Only the team’s owner, ${nameOf(team.ownerId)}, can change these.`}
                    />
                )}
                <Section title="Company profile" small>
                    <Card>
                        <FactRow {...fact} icon="business" label="Company name" value={team.name} />
                        <FactRow {...fact} icon="globe" label="Website" value={team.website} />
                        <FactRow {...fact} icon="layers" label="Industry" value={team.industry} />
                        <FactRow
                            {...fact}
                            icon="reader"
                            label="Description"
                            value={team.description}
                        />
                    </Card>
                </Section>
                <Section title="Outreach and deals" small>
                    <Card>
                        <FactRow
                            {...fact}
                            icon="megaphone"
                            tone="purple"
                            label="Brand voice"
                            value={mayEdit ? clipText(team.brandVoice, 240) : team.brandVoice}
                            onPress={opener('BrandVoice')}
                        />
                        <FactRow
                            {...fact}
                            icon="location"
                            tone="purple"
                            label="Postal address"
                            value={team.postalAddress}
                        />
                        <FactRow
                            {...fact}
                            icon="cash"
                            tone="success"
                            label="Currency"
                            value={team.currency}
                        />
                    </Card>
                </Section>
            </ScrollBody>
        </Page>
    );
};

const CompanySettingsScreen = ({ navigation }) => (
    <RecordGate title={TITLE} result={useTeam()}>
        {team => <CompanyFacts team={team} navigation={navigation} />}
    </RecordGate>
);

export default CompanySettingsScreen;
