import { useNavigation } from '@react-navigation/native';
import { isLiveEnrollment } from '@tackline/domain';
import { OptionsSheet } from '../../components';
import { useCadenceActions } from '../../src/api/cadences';
import { useFeedback } from '../../src/context/FeedbackContext';
import { useSession } from '../../src/context/SessionContext';

/** What can be done with an enrollment. `from` is the route that it needs no link to. */
const EnrollmentSheet = ({ enrollment, from, onClose }) => {
    const navigation = useNavigation();
    const { attempt, confirm, notify } = useFeedback();
    const { changeEnrollment } = useCadenceActions();
    const { id, state, contactName, cadenceName } = enrollment;
    const own = enrollment.ownerId === useSession().uid;
    const live = own && isLiveEnrollment(enrollment);

    const change = (name, told) => () =>
        attempt(async () => {
            await changeEnrollment(id, name);
            notify(told);
        });

    const remove = async () =>
        (await confirm({
            title: `Remove ${contactName}?`,
            message: `They get no more steps of ${cadenceName}. Mail already sent stays in the log.`,
            action: 'Remove',
            danger: true,
        })) && change('remove', `${contactName} removed`)();

    const link = (label, icon, route, target) =>
        Boolean(target) &&
        route !== from && {
            label,
            icon,
            opens: true,
            onPress: () => navigation.navigate(route, { id: target }),
        };

    return (
        <OptionsSheet
            title={`${contactName} in ${cadenceName}`}
            options={[
                live &&
                    state === 'active' && {
                        label: 'Pause',
                        icon: 'pause',
                        tone: 'warning',
                        onPress: change('pause', `Paused for ${contactName}`),
                    },
                live &&
                    state === 'paused' && {
                        label: 'Resume',
                        icon: 'play',
                        onPress: change('resume', `Resumed for ${contactName}`),
                    },
                (live || (own && enrollment.ending === 'completed')) && {
                    label: 'Mark as replied',
                    hint: 'They answered by phone, or somewhere else',
                    icon: 'arrow-undo',
                    tone: 'success',
                    onPress: change('replied', 'Marked as replied'),
                },
                link('Open last mail', 'mail', 'Draft', enrollment.lastMailId),
                link('Open contact', 'person', 'Contact', enrollment.contactId),
                link('Open cadence', 'layers', 'Cadence', enrollment.cadenceId),
                live && {
                    label: 'Remove from cadence',
                    icon: 'remove-circle',
                    tone: 'error',
                    onPress: remove,
                },
            ]}
            onClose={onClose}
        />
    );
};

export default EnrollmentSheet;
