import { Page } from '../../components';
import FolderView from './FolderView';

const FolderScreen = ({ navigation, route }) => (
    <FolderView
        Frame={Page}
        id={route.params.id}
        onBack={navigation.goBack}
        onOpen={params => navigation.navigate('Chat', params)}
    />
);

export default FolderScreen;
