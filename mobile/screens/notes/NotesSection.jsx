import { useNavigation } from '@react-navigation/native';
import { ListSection } from '../../components';
import { useNotes } from '../../src/api/notes';
import NoteCard from './NoteCard';

/** The team's notes on a company, contact or opportunity. Anyone may add their own. */
const NotesSection = ({ targetType, target }) => {
    const navigation = useNavigation();
    return (
        <ListSection
            title="Notes"
            action={{
                title: 'Add',
                label: 'Add note',
                icon: 'add',
                onPress: () => navigation.navigate('NoteForm', { targetType, targetId: target.id }),
            }}
            icon="document-text"
            list={useNotes(target.id)}
            empty="No notes yet. Write down what was said while it’s fresh."
            renderRow={note => <NoteCard note={note} />}
        />
    );
};

export default NotesSection;
