import { useNavigation } from '@react-navigation/native';
import {
    mailFromReply,
    MAX_BODY_LENGTH,
    MAX_SUBJECT_LENGTH,
    clipText,
    sourceObstacle,
} from '@tackline/domain';
import { ActionTiles } from '../../components';
import { useDraftActions } from '../../src/api/drafts';
import { useMediaStore } from '../../src/api/media';
import { useFeedback } from '../../src/context/FeedbackContext';
import { useServices } from '../../src/context/ServicesContext';
import { useSession } from '../../src/context/SessionContext';
import { useTask } from '../../src/hooks/useTask';

const fileNameOf = ({ title, fileExtension }) =>
    `${title.replace(/[\\/:*?"<>|]/g, '-')}.${fileExtension}`;

const DocumentActions = ({ document }) => {
    const { id, kind, title, text } = document;
    const navigation = useNavigation();
    const { uid } = useSession();
    const { sharing } = useServices();
    const { notify } = useFeedback();
    const { addDraft } = useDraftActions();
    const mediaStore = useMediaStore();

    const [share, sharingNow] = useTask(async () => {
        const outcome = document.fileKey
            ? await sharing.shareFile({
                  name: fileNameOf(document),
                  type: document.fileType,
                  url: await mediaStore.get(document.fileKey),
              })
            : await sharing.shareText({
                  title,
                  text: kind === 'outreach' ? text : `${title}\n\n${text}`,
              });
        if (outcome === 'copied') {
            notify('Copied');
        }
    });

    const [openAsDraft, opening] = useTask(async () => {
        const { subject, body } = mailFromReply(text);
        const draft = await addDraft({
            subject: clipText(subject || title, MAX_SUBJECT_LENGTH),
            body: clipText(body, MAX_BODY_LENGTH),
        });
        navigation.navigate('Draft', { id: draft.id });
    });

    return (
        <ActionTiles
            actions={[
                kind === 'outreach' && {
                    label: 'Open as draft',
                    icon: 'mail-open',
                    disabled: opening,
                    onPress: openAsDraft,
                },
                kind === 'source' &&
                    !sourceObstacle(document) && {
                        label: 'Generate',
                        icon: 'sparkles',
                        onPress: () => navigation.push('Generate', { sourceIds: [id] }),
                    },
                document.ownerId === uid && {
                    label: 'Edit',
                    icon: 'create',
                    onPress: () => navigation.navigate('DocumentForm', { id }),
                },
                { label: 'Share', icon: 'share', disabled: sharingNow, onPress: share },
            ]}
        />
    );
};

export default DocumentActions;
