import { useNavigation } from '@react-navigation/native';
import { isImageSource, joinFacts, SOURCE_TEXT_PROBLEMS, sourceObstacle } from '@tackline/domain';
import { ListCard, Pill, WaitingPill } from '../../components';
import { useSession } from '../../src/context/SessionContext';
import { formatDayOf } from '../../src/utils/moments';
import { describeDocument, tileOf } from './documentLooks';

const pillOf = document => {
    if (document.textState === 'reading') {
        return { text: 'Reading the text…', icon: 'hourglass' };
    }
    const problem = isImageSource(document)
        ? sourceObstacle(document)
        : SOURCE_TEXT_PROBLEMS[document.textState];
    return problem ? { text: problem, tone: 'warning' } : null;
};

const DocumentRow = ({ document, ownerName }) => {
    const navigation = useNavigation();
    const pill = pillOf(document);
    const day = formatDayOf(document.createdAt, useSession());
    return (
        <ListCard
            {...tileOf(document)}
            title={document.title}
            subtitle={joinFacts(describeDocument(document), day, ownerName)}
            pills={
                (pill || document.waiting) && (
                    <>
                        {pill && <Pill {...pill} />}
                        {document.waiting && <WaitingPill />}
                    </>
                )
            }
            onPress={() => navigation.push('Document', { id: document.id })}
        />
    );
};

export default DocumentRow;
