import { Card, DetailHero, FactRow, Page, RecordGate, ScrollBody } from '../../components';
import { useContact } from '../../src/api/contacts';

const ContactScreen = ({ navigation, route }) => (
    <RecordGate title="Contact" result={useContact(route.params.id)}>
        {contact => (
            <Page title="Contact">
                <ScrollBody hero={<DetailHero name={contact.name} subtitle={contact.title} />}>
                    <Card>
                        <FactRow
                            icon="business"
                            label="Company"
                            value={contact.companyName}
                            onPress={() =>
                                navigation.navigate('Company', { id: contact.companyId })
                            }
                        />
                        <FactRow icon="mail" label="Email" value={contact.email} />
                        <FactRow icon="call" label="Phone" value={contact.phone} />
                    </Card>
                </ScrollBody>
            </Page>
        )}
    </RecordGate>
);

export default ContactScreen;
