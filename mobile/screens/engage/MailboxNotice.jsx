import { useNavigation } from '@react-navigation/native';
import { MINUTE_MS } from '@tackline/domain';
import { Notice } from '../../components';
import { useMailbox } from '../../src/api/mailbox';

const MailboxNotice = () => {
    const navigation = useNavigation();
    return useMailbox({ staleTime: 10 * MINUTE_MS }).record?.own?.problem ? (
        <Notice
            tone="warning"
            text="Your mailbox can’t be read, so replies may be missing."
            action={{ title: 'Fix', onPress: () => navigation.navigate('Mailbox') }}
        />
    ) : null;
};

export default MailboxNotice;
