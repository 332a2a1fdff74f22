import { clipText } from '@tackline/domain';
import { Card, FactRow, Notice, Page, RecordGate, ScrollBody, Section } from '../../components';
import { useMemberNames, useTeam } from '../../src/api/team';
import { useSession } from '../../src/context/SessionContext';

const TITLE = 'Company';

const Fact = props => <FactRow blank="Not set" {...props} />;

const CompanyFacts = ({ team, navigation }) => {
    const mayEdit = useSession().user.role === 'owner';
    const nameOf = useMemberNames();
    const opener = route => (mayEdit ? () => navigation.navigate(route) : undefined);

    return (
        <Page
            title={TITLE}
            actions={[
                mayEdit && {
                    icon: 'create',
                    label: 'Edit',
                    onPress: opener('CompanySettingsForm'),
                },
            ]}
        >
            <ScrollBody>
                {!mayEdit && (
                    <Notice
                        icon="lock-closed"
                        text={`Only the team’s owner, ${nameOf(team.ownerId)}, can change these.`}
                    />
                )}
                <Section title="Company profile" small>
                    <Card>
                        <Fact icon="business" label="Company name" value={team.name} />
                        <Fact icon="globe" label="Website" value={team.website} />
                        <Fact icon="layers" label="Industry" value={team.industry} />
                        <Fact icon="reader" label="Description" value={team.description} />
                    </Card>
                </Section>
                <Section title="Outreach and deals" small>
                    <Card>
                        <Fact
                            icon="megaphone"
                            tone="purple"
                            label="Brand voice"
                            value={mayEdit ? clipText(team.brandVoice, 240) : team.brandVoice}
                            onPress={opener('BrandVoice')}
                        />
                        <Fact
                            icon="location"
                            tone="purple"
                            label="Postal address"
                            value={team.postalAddress}
                        />
                        <Fact icon="cash" tone="success" label="Currency" value={team.currency} />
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
