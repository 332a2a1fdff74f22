import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ActionButton, AppText, ListCard, Notice, Pill, Section } from '../../components';
import { useContact, useContactActions } from '../../src/api/contacts';
import { useTask } from '../../src/hooks/useTask';

const BuyerRow = ({ id }) => {
    const navigation = useNavigation();
    const contact = useContact(id).record;
    const { setContactStatus } = useContactActions();
    const [save] = useTask(() => setContactStatus(contact, 'saved'));
    const saved = contact?.status === 'saved';
    return (
        contact && (
            <ListCard
                title={contact.name}
                subtitle={`${contact.title}\n${contact.email ?? 'No address on record'}`.trim()}
                pills={saved && <Pill text="Saved" icon="bookmark" tone="success" />}
                accessory={
                    !saved && (
                        <ActionButton
                            look="soft"
                            compact
                            title="Save"
                            label={`Save ${contact.name}`}
                            onPress={save}
                        />
                    )
                }
                onPress={() => navigation.navigate('Contact', { id })}
            />
        )
    );
};

/** The people that Find buyers `found`, by persona, and the personas still `missing`. */
const Buyers = ({ companyId, found, missing }) => {
    const navigation = useNavigation();
    return (
        <View style={styles.groups}>
            {found.map(({ persona, count, contactIds }) => (
                <Section key={contactIds[0]} title={persona} small>
                    {contactIds.map(id => (
                        <BuyerRow key={id} id={id} />
                    ))}
                    {count > contactIds.length && (
                        <AppText kind="small">
                            And {count - contactIds.length} more on the company’s page.
                        </AppText>
                    )}
                </Section>
            ))}
            {missing.length > 0 && (
                <Notice
                    tone="warning"
                    icon="person-add"
                    text={`Still missing: ${missing.join(', ')}`}
                    action={{
                        title: 'Add contact',
                        onPress: () => navigation.navigate('ContactForm', { companyId }),
                    }}
                />
            )}
            {found.length + missing.length === 0 && (
                <ActionButton
                    look="soft"
                    compact
                    title="Open Target"
                    onPress={() => navigation.navigate('Target')}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({ groups: { gap: 14, paddingTop: 8 } });

export default Buyers;
