import { useOnline } from '../src/hooks/useOnline';
import { tint, useStyles } from '../src/theme';
import AppText from './AppText';
import Glyph from './Glyph';
import Row from './Row';

const OfflineBanner = () => {
    const styles = useStyles(stylesFor);
    return useOnline() ? null : (
        <Row role="alert" style={styles.banner}>
            <Glyph name="cloud-offline" size={16} tone="warning" />
            <AppText kind="small" tone="warning" bold>
                Offline
            </AppText>
        </Row>
    );
};

const stylesFor = palette => ({
    banner: { justifyContent: 'center', padding: 8, backgroundColor: tint(palette.warning) },
});

export default OfflineBanner;
