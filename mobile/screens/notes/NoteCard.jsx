import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { clipText, joinFacts } from '@tackline/domain';
import {
    ActionButton,
    AppText,
    Card,
    IconButton,
    InitialsBadge,
    Row,
    WaitingPill,
} from '../../components';
import { useMemberNames } from '../../src/api/team';
import { useSession } from '../../src/context/SessionContext';
import { formatMoment } from '../../src/utils/moments';

const PREVIEW_LENGTH = 360;

const NoteCard = ({ note }) => {
    const navigation = useNavigation();
    const session = useSession();
    const { uid, user } = session;
    const nameOf = useMemberNames();
    const [whole, setWhole] = useState(false);
    const own = note.ownerId === uid;
    const author = own ? user.name : nameOf(note.ownerId);

    return (
        <Card>
            <Row gap={10}>
                <InitialsBadge name={author} size={32} />
                <View style={styles.byline}>
                    <AppText kind="small" tone="text" bold lines={1}>
                        {own ? 'You' : author}
                    </AppText>
                    <AppText kind="small" tone="muted">
                        {joinFacts(
                            formatMoment(note.createdAt, session),
                            note.fieldTimes?.text > note.createdAt && 'edited',
                        )}
                    </AppText>
                </View>
                {note.waiting && <WaitingPill />}
                {own && (
                    <IconButton
                        icon="create"
                        size={20}
                        tone="blue"
                        label="Edit note"
                        onPress={() => navigation.navigate('NoteForm', { id: note.id })}
                    />
                )}
            </Row>
            <AppText selectable>{whole ? note.text : clipText(note.text, PREVIEW_LENGTH)}</AppText>
            {note.text.length > PREVIEW_LENGTH && (
                <ActionButton
                    look="quiet"
                    compact
                    title={whole ? 'Show less' : 'Read all'}
                    onPress={() => setWhole(!whole)}
                />
            )}
        </Card>
    );
};

const styles = StyleSheet.create({ byline: { flex: 1 } });

export default memo(NoteCard);
