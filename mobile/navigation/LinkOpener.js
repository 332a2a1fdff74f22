import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Opens the waiting link on top of whatever is showing, so that Back returns there. */
const LinkOpener = ({ link }) => {
    const navigation = useNavigation();
    const { dismissAll } = useBottomSheetModal();

    useEffect(() => {
        if (link.route) {
            dismissAll();
            navigation.navigate(link.route.name, link.route.params);
            link.clear();
        }
    }, [link, navigation, dismissAll]);

    return null;
};

export default LinkOpener;
