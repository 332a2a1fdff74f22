import { useNavigation } from '@react-navigation/native';
import { isSuggestedDeal } from '@tackline/domain';
import { Notice, OptionsSheet } from '../../components';
import { useSession } from '../../src/context/SessionContext';

/** What a swipe does, for those who would rather tap, or why it does nothing. */
const MatchOptionsSheet = ({ type, record, moves, ownerName, onClose }) => {
    const navigation = useNavigation();
    const theirs = ![null, useSession().uid].includes(record.ownerId);
    const context = isSuggestedDeal(record)
        ? { contextType: 'company', contextId: record.companyId }
        : { contextType: type, contextId: record.id };
    return (
        <OptionsSheet
            title={record.name}
            options={[
                ...Object.values(moves),
                {
                    label: 'Ask copilot',
                    icon: 'sparkles',
                    tone: 'purple',
                    onPress: () => navigation.navigate('Chat', context),
                },
            ]}
            onClose={onClose}
        >
            {theirs && <Notice text={`${ownerName} has this, so only they can change it.`} />}
            {!theirs && record.named && <Notice text="A named account can’t be hidden." />}
        </OptionsSheet>
    );
};

export default MatchOptionsSheet;
