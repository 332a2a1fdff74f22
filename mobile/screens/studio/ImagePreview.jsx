import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Card, LoadState } from '../../components';
import { useFileUrl } from '../../src/api/media';

const ImagePreview = ({ document }) => {
    const { url, status, refresh } = useFileUrl(document.fileKey);
    const [brokenUrl, setBrokenUrl] = useState(null);
    const retry = () => refresh().then(() => setBrokenUrl(null));

    return (
        <Card flush style={styles.frame}>
            {url && url !== brokenUrl ? (
                <Image
                    source={{ uri: url }}
                    accessible
                    aria-label={`Preview of ${document.title}`}
                    resizeMode="contain"
                    resizeMethod="resize"
                    style={styles.image}
                    onError={() => setBrokenUrl(url)}
                />
            ) : (
                <LoadState
                    status={url && status === 'loading' ? 'error' : status}
                    onRetry={retry}
                />
            )}
        </Card>
    );
};

const styles = StyleSheet.create({
    frame: { minHeight: 260, justifyContent: 'center' },
    image: { width: '100%', aspectRatio: 4 / 3 },
});

export default ImagePreview;
